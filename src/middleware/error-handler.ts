import { ERROR_STATUSES, LIMITS, type ErrorReply } from '@vintage-parts/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../services/kernel';
import { REQUEST_ID_HEADER } from './request-log';

// PostgreSQL's classes for a lost connection or a server that is full, stopping or starting, then the socket's codes.
const DATABASE_DOWN =
    /^(08|53300|57P0|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN))|^Connection terminated|not queryable|timeout exceeded when trying to connect/;

function asRefusal(error: Error & { code?: string; status?: number; type?: string }): Refusal {
    if (error instanceof Refusal) return error;
    if (error.type === 'entity.too.large') {
        return new Refusal('too_large', `The request is larger than ${LIMITS.jsonBytes / 1024} KB.`);
    }
    if (error instanceof URIError || error.status === 404)
        return new Refusal('not_found', 'There is nothing at this address.');
    if (error.status && error.status < 500)
        return new Refusal('malformed', 'The request body is not valid JSON in UTF-8.');
    if (DATABASE_DOWN.test(error.code ?? error.message)) {
        return new Refusal('unavailable', 'The service is briefly unavailable. Try again in a moment.');
    }
    return new Refusal('internal', 'Something went wrong on our side. Try again in a moment.');
}

export const errorHandler =
    (log: Logger): ErrorRequestHandler =>
    (error, _request, response, next) => {
        if (response.headersSent) return next(error);
        const { code, message, fields } = asRefusal(error);
        const request_id = String(response.getHeader(REQUEST_ID_HEADER));
        if (ERROR_STATUSES[code] >= 500) log.error({ err: error, request_id }, 'A request failed');
        response
            .status(ERROR_STATUSES[code])
            .json({ error: { code, message, request_id, fields } } satisfies ErrorReply);
    };
