/** The MySQL server, without a database name. */
export const MYSQL_URL = process.env.MYSQL_URL ?? 'mysql://root@127.0.0.1:3306';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const PHONE_BUNDLER_PORT = Number(process.env.PHONE_BUNDLER_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);
