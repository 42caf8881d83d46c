import { fileURLToPath } from 'node:url';

export const PROJECT_ID = 'demo-embellie';
export const LOOPBACK_HOST = '127.0.0.1';
export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
