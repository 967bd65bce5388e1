import { z } from 'zod';
import { reviewer } from '../middleware/guards';
import {
    countQueues,
    decide,
    listDecisions,
    queueNamed,
    READ_QUEUE,
    readCase,
    revokeSeller,
    takeDownListing
} from '../services/review';
import { optional, pageQuery, required, text } from './fields';
import { route } from './route';

const decision = z.object({ version: z.number(), reason: optional(text) });
const withReason = z.object({ reason: required(text) });

const verdictRoute = (verdict: 'approve' | 'reject', summary: string) =>
    route(`POST /review/:queue/:id/${verdict}`, reviewer, { summary, body: decision }, ({ ctx, actor, params, body }) =>
        decide(ctx, actor, { queue: queueNamed(params.queue), id: params.id, verdict }, body)
    );

export const reviewRoutes = [
    route('GET /review', reviewer, { summary: 'How much is waiting in each queue' }, ({ ctx, actor }) =>
        countQueues(ctx, actor.id)
    ),
    route('GET /review/decisions', reviewer, { summary: 'The log of decisions', query: pageQuery }, ({ ctx, query }) =>
        listDecisions(ctx, query)
    ),
    route(
        'GET /review/:queue',
        reviewer,
        { summary: 'applications, listings, checks or disputes, most urgent first', query: pageQuery },
        async ({ ctx, actor, params, query }) => ({
            ...(await READ_QUEUE[queueNamed(params.queue)](ctx, actor.id, query)),
            server_time: ctx.clock.now()
        })
    ),
    route('GET /review/:queue/:id', reviewer, { summary: 'All that a decision needs' }, ({ ctx, actor, params }) =>
        readCase(ctx, actor, queueNamed(params.queue), params.id)
    ),
    verdictRoute('approve', 'Approve. For a dispute, refund the buyer'),
    verdictRoute('reject', 'Reject. For a dispute, pay the seller'),
    route(
        'POST /review/listings/:id/take-down',
        reviewer,
        { summary: 'Take a listing off sale', body: withReason },
        ({ ctx, actor, params, body }) => takeDownListing(ctx, actor, params.id, body.reason)
    ),
    route(
        'POST /review/sellers/:user_id/revoke',
        reviewer,
        { summary: 'Revoke a seller', body: withReason },
        ({ ctx, actor, params, body }) => revokeSeller(ctx, actor, params.user_id, body.reason)
    )
];
