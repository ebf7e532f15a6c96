/** Different from the ports of `npm run dev`, so that both can run at once. */
export const PORTS = { api: 8001, mail: 8026, openId: 8091, preview: 5174 };

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const OPENID_ISSUER = `http://localhost:${PORTS.openId}`;
export const MAIL_DIRECTORY = 'server/.data/e2e/mail';
