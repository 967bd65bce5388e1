import { LIMITS } from '@vintage-parts/contract';
import express, { Router } from 'express';
import type { Context } from '../services/kernel';
import { receiveWebhook } from '../services/shipping';

// A signature covers the exact bytes, so the body is not parsed here.
const readBytes = express.raw({ limit: LIMITS.jsonBytes, type: () => true });

export const webhookRouter = (ctx: Context): Router =>
    Router().post('/webhooks/forwarder', readBytes, async (request, response) => {
        await ctx.clock.sync?.();
        await receiveWebhook(ctx, request.headers, request.body ?? Buffer.alloc(0));
        response.status(204).end();
    });
