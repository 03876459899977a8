/** The server serves the web client, so they share an origin. */
export const apiUrl = window.location.origin;
