import type { BodyOf, Call, ParamOf, QueryOf, ReplyOf } from '@vintage-parts/contract';
import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Guard } from '../middleware/guards';
import type { Limit } from '../middleware/rate-limits';
import { invalid, JsonText, notFound, type Context } from '../services/kernel';
import { id } from './fields';

interface Options<C extends Call> {
    summary: string;
    query?: z.ZodType<QueryOf<C>>;
    body?: z.ZodType<BodyOf<C>>;
    /** The status of a success. By default 200, or 204 for a reply with no body. */
    status?: number | ((reply: ReplyOf<C>) => number);
    limits?: Limit[];
    /** Runs after the guard, so that a stranger's upload is never read. */
    readBody?: RequestHandler;
}

export interface Incoming<C extends Call, Who> {
    ctx: Context;
    actor: Who;
    params: Record<ParamOf<C>, string>;
    query: QueryOf<C>;
    body: BodyOf<C>;
    request: Request;
}

export interface Route {
    call: Call;
    guard: Guard<unknown>;
    options: Pick<Options<Call>, 'summary' | 'limits' | 'readBody'> & {
        query?: z.ZodType;
        body?: z.ZodType;
        status?: unknown;
    };
    /** Runs once the guard has let `actor` in. */
    respond(ctx: Context, actor: unknown, request: Request, response: Response): Promise<void>;
}

const EXPECTED: Record<string, string> = {
    string: 'text',
    array: 'a list',
    object: 'an object',
    record: 'an object',
    boolean: 'true or false'
};

const describeIssue: z.core.$ZodErrorMap = (issue) => {
    if (issue.code !== 'invalid_type') return undefined;
    return issue.input === undefined ? 'This is required.' : `This must be ${EXPECTED[issue.expected] ?? 'a number'}.`;
};

function parse<Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value {
    if (!schema) return undefined as Value;
    const result = schema.safeParse(input, { error: describeIssue });
    if (result.success) return result.data;
    throw invalid(
        Object.fromEntries(result.error.issues.map(({ path, message }) => [String(path[0] ?? 'body'), message]))
    );
}

function parseParams(params: Request['params']): Record<string, string> {
    const entries = Object.entries(params).map(([name, value]) => {
        const parsed = name.endsWith('id') ? id.safeParse(value).data : value;
        if (parsed === undefined) throw notFound('record');
        return [name, parsed];
    });
    return Object.fromEntries(entries);
}

function sendJson(response: Response, reply: unknown): void {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.send(Buffer.from(reply instanceof JsonText ? reply.text : JSON.stringify(reply)));
}

/** Declares a call of the contract: who may make it, the shape of its input, and the service that answers. */
export function route<C extends Call, Who>(
    call: C,
    guard: Guard<Who>,
    options: Options<C>,
    handle: (
        incoming: Incoming<C, Who>
    ) => Promise<ReplyOf<C> extends null ? unknown : ReplyOf<C> | JsonText<ReplyOf<C>>>
): Route {
    return {
        call,
        guard,
        options,
        async respond(ctx, actor, request, response) {
            const params = parseParams(request.params) as Record<ParamOf<C>, string>;
            let query, body;
            try {
                // A form sends an empty field as an empty parameter.
                const given = Object.entries(request.query).filter(([, value]) => value !== '');
                query = parse(options.query, Object.fromEntries(given));
                body = parse(options.body, request.body ?? {});
            } catch (error) {
                await guard.admitTo?.(ctx, actor as Who, params);
                throw error;
            }
            const reply = (await handle({ ctx, actor: actor as Who, params, query, body, request })) as ReplyOf<C>;
            const status = typeof options.status === 'function' ? options.status(reply) : options.status;
            if (reply === undefined) response.status(status ?? 204).end();
            else sendJson(response.status(status ?? 200), reply);
        }
    };
}
