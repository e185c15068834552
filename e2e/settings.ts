// These differ from the ports of `npm run dev`, so that both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8182';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** A Tuesday at 15:00 in New York. The server's clock starts here, and every photo has this time. */
export const SCAN_TIME = '2025-01-14T15:00:00-05:00';
