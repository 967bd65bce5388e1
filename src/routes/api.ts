import { LIMITS } from '@vintage-parts/contract';
import express, { Router, type RequestHandler } from 'express';
import { rateLimiter } from '../middleware/rate-limits';
import { findActor } from '../services/accounts';
import type { Context } from '../services/kernel';
import { accountRoutes } from './accounts.routes';
import { authRoutes } from './auth.routes';
import { listingRoutes } from './listings.routes';
import { notificationRoutes } from './notifications.routes';
import { orderRoutes } from './orders.routes';
import { reviewRoutes } from './review.routes';
import type { Route } from './route';
import { searchRoutes } from './search.routes';
import { sellerRoutes } from './sellers.routes';
import { shippingRoutes } from './shipping.routes';
import { uploadRoutes } from './uploads.routes';

export const API_ROUTES: Route[] = [
    ...searchRoutes,
    ...listingRoutes,
    ...orderRoutes,
    ...shippingRoutes,
    ...authRoutes,
    ...accountRoutes,
    ...notificationRoutes,
    ...uploadRoutes,
    ...sellerRoutes,
    ...reviewRoutes
];

// Any content type, so that a client that forgets the header is not told that its fields are missing.
const readJson = express.json({ limit: LIMITS.jsonBytes, type: () => true });

const admit =
    (ctx: Context, { guard }: Route): RequestHandler =>
    async (request, response, next) => {
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const needsTime = guard.audience !== null || request.method !== 'GET';
        const [actor] = await Promise.all([token ? findActor(ctx, token) : null, needsTime && ctx.clock.sync?.()]);
        response.locals.actor = guard.admit(actor);
        response.setHeader('Cache-Control', 'no-store');
        next();
    };

export function apiRouter(ctx: Context, routes: Route[]): Router {
    const router = Router();
    for (const route of routes) {
        const [method, path] = route.call.split(' ') as [string, string];
        const { body, readBody, limits = [] } = route.options;
        const limiters = ctx.settings.rateLimited ? limits.map((name) => rateLimiter(ctx, name)) : [];
        // Some limits are keyed by a JSON field, while an upload is counted before it is read.
        const steps = [...(body ? [readJson] : []), ...limiters, ...(readBody ? [readBody] : [])];
        router[method.toLowerCase() as 'get'](path, admit(ctx, route), ...steps, (request, response) =>
            route.respond(ctx, response.locals.actor, request, response)
        );
    }
    return router;
}
