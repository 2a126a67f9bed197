export const API_PORT = Number(process.env.BROWSER_TEST_API_PORT ?? 4310);
export const PREVIEW_PORT = Number(process.env.BROWSER_TEST_PREVIEW_PORT ?? 4311);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
