import { cleanEmail, hoursAfter } from '@vintage-parts/contract';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import { sql } from 'kysely';
import { realTime } from '../config/clock';
import { hashToken } from '../services/accounts';
import { Refusal, type Context } from '../services/kernel';

const WINDOW_MINUTES = 15;

const byAddress = (request: Request) => ipKeyGenerator(request.ip ?? '');
const byEmail = ({ body }: Request) => (typeof body?.email === 'string' ? cleanEmail(body.email) : '');
const byUser = (_request: Request, response: Response) => String(response.locals.actor.id);

/** How many requests each key may make in a window. */
const RATE_LIMITS = {
    auth_by_address: { limit: 100, keyOf: byAddress },
    // Keyed by both, so that a stranger cannot lock the owner out. The wider one slows guessing from many places.
    sign_in: { limit: 10, keyOf: (request: Request) => `${byAddress(request)} ${byEmail(request)}` },
    sign_in_by_email: { limit: 100, keyOf: byEmail },
    magic_link: { limit: 5, keyOf: byEmail },
    password: { limit: 10, keyOf: byUser },
    upload: { limit: 600, keyOf: byUser }
};

export type Limit = keyof typeof RATE_LIMITS;

/** Counts in the database, so that all processes share one count. */
function sharedStore({ db }: Context, prefix: string): Store {
    const counter = (key: string) => hashToken(`${prefix} ${key}`);
    return {
        prefix,
        async increment(key) {
            const now = realTime();
            const lapsed = sql`rate_limits.resets_at <= ${now}`;
            const { hits, resets_at } = await db
                .insertInto('rate_limits')
                .values({ key: counter(key), hits: 1, resets_at: hoursAfter(now, WINDOW_MINUTES / 60) })
                .onConflict((conflict) =>
                    conflict.column('key').doUpdateSet({
                        hits: sql`case when ${lapsed} then 1 else rate_limits.hits + 1 end`,
                        resets_at: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`
                    })
                )
                .returning(['hits', 'resets_at'])
                .executeTakeFirstOrThrow();
            return { totalHits: hits, resetTime: new Date(resets_at) };
        },
        async decrement(key) {
            await db
                .updateTable('rate_limits')
                .set({ hits: sql`hits - 1` })
                .where('key', '=', counter(key))
                .execute();
        },
        async resetKey(key) {
            await db.deleteFrom('rate_limits').where('key', '=', counter(key)).execute();
        }
    };
}

export const rateLimiter = (ctx: Context, name: Limit): RequestHandler =>
    rateLimit({
        windowMs: WINDOW_MINUTES * 60_000,
        limit: RATE_LIMITS[name].limit,
        keyGenerator: RATE_LIMITS[name].keyOf,
        skipSuccessfulRequests: name.startsWith('sign_in'),
        store: sharedStore(ctx, name),
        standardHeaders: true,
        legacyHeaders: false,
        // Its checks assume one limiter to a request and a store to a limiter.
        validate: false,
        handler: (_request, _response, next) =>
            next(
                new Refusal(
                    'rate_limited',
                    `There have been too many attempts. Try again in ${WINDOW_MINUTES} minutes.`
                )
            )
    });
