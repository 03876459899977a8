export const APP_PORT = Number(process.env.DEV_PORT ?? 8081);
export const API_PORT = APP_PORT + 1;
export const INBOX_PORT = APP_PORT + 2;
/** Ports of the servers that the end-to-end tests and benchmarks start. */
export const E2E_PORT = APP_PORT + 3;
export const E2E_INBOX_PORT = APP_PORT + 4;
