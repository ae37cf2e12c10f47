/** The learners' API. No page may have such an address. */
export const API_PATH = /^\/(health|auth|content|sync|mocks|coach|billing|account)([/?]|$)/;
