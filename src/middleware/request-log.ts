import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Gives each request an id and logs it. The query is left out, since it can hold a token or a signature. */
export const requestLog =
    (log: Logger): RequestHandler =>
    (request, response, next) => {
        const [request_id, started, { method, path }] = [crypto.randomUUID(), performance.now(), request];
        response.setHeader(REQUEST_ID_HEADER, request_id);
        response.on('close', () => {
            const ms = Math.round(performance.now() - started);
            log.info({ request_id, method, path, status: response.statusCode, ms }, 'Request');
        });
        next();
    };
