/** The learners' API. No page may have such an address. */
export const API_PATH = /^\/(health|auth|content|sync|mocks|coach|billing|account)([/?]|$)/;

/** The page that Apple's web flow returns to. The server must quote it to trade that flow's code. */
export const APPLE_RETURN_PATH = '/welcome';
