/** The server hands out the web build itself. */
export const SERVER_ORIGIN = window.location.origin;
