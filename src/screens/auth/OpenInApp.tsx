/** This is the app already. */
export const OpenInApp = (_props: { token: string }) => null;
