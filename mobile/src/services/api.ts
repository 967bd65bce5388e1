import type { BodyOf, Call, ErrorReply, ParamOf, QueryOf, ReplyOf } from '@vintage-parts/contract';
import { createSignal } from '../utils/signal';
import { ApiError } from './ApiError';
import { connection, probeServer } from './connection';
import { absoluteUrl } from './serverAddress';

export const TIMEOUT_MS = 15_000;

type Request<C extends Call> = ([ParamOf<C>] extends [never] ? unknown : { params: Record<ParamOf<C>, string> }) &
    (BodyOf<C> extends undefined ? unknown : { body: BodyOf<C> }) &
    (QueryOf<C> extends undefined ? unknown : { query?: QueryOf<C> });

type RequestArgument<C extends Call> = object extends Request<C> ? [request?: Request<C>] : [request: Request<C>];

interface AnyRequest {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
}

let sessionToken: string | null = null;

export const setSessionToken = (token: string | null) => void (sessionToken = token);

/** Fires when the server no longer knows the session. */
export const sessionExpiry = createSignal();

export function unreachable(): ApiError {
    connection.report(false);
    return new ApiError('offline', 'The server cannot be reached. Check your connection and try again.');
}

export function timedOut(): ApiError {
    void probeServer();
    return new ApiError('timeout', 'The server is taking too long to answer. Try again.');
}

/** What any transport needs to make a call: where to send it, and how to read the answer. */
export function prepareCall<C extends Call>(call: C, { params = {}, query = {} }: AnyRequest) {
    const [method = '', pattern = ''] = call.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
    const present = Object.entries(query).filter(([, value]) => value !== undefined && value !== '');
    const search = new URLSearchParams(present.map(([name, value]) => [name, String(value)])).toString();
    const token = sessionToken;
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};

    function readReply(status: number, contentType: string | null, text: string): ReplyOf<C> {
        const isJson = contentType?.includes('json');
        if (status === 413 && !isJson) throw new ApiError('too_large', 'This is too large for the server to accept.');
        // Whatever is neither JSON nor an empty success came from a proxy or a Wi-Fi sign-in page.
        if (!isJson && (text || status >= 300)) throw unreachable();
        connection.report(true);
        const reply: unknown = text ? JSON.parse(text) : null;
        if (status < 300) return reply as ReplyOf<C>;

        // Under /auth a 401 refuses the password or the link, and says nothing of the session.
        if (status === 401 && token === sessionToken && !path.startsWith('/auth/')) sessionExpiry.emit();
        const { code, message, fields } = (reply as ErrorReply).error;
        throw new ApiError(code, message, fields);
    }

    return { method, url: absoluteUrl(`/api/v1${path}${search && `?${search}`}`), headers, readReply };
}

/** Makes one call of the API's table. Every failure is an `ApiError`. */
export async function api<C extends Call>(call: C, ...[given]: RequestArgument<C>): Promise<ReplyOf<C>> {
    const request = (given ?? {}) as AnyRequest;
    const { method, url, headers, readReply } = prepareCall(call, request);
    const body = request.body === undefined ? undefined : JSON.stringify(request.body);
    if (body) headers['Content-Type'] = 'application/json';

    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIMEOUT_MS);
    const { reply, text } = await fetch(url, { method, headers, body, signal: limit.signal })
        .then(async (reply) => ({ reply, text: await reply.text() }))
        .catch(() => Promise.reject(limit.signal.aborted ? timedOut() : unreachable()))
        .finally(() => clearTimeout(timer));
    return readReply(reply.status, reply.headers.get('content-type'), text);
}
