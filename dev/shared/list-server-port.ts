/** The port of the trust list stand-in server that the development commands start. */
export const LIST_SERVER_PORT = 8197;
