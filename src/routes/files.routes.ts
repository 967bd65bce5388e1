import { Router, type Request } from 'express';
import { extname } from 'node:path';
import { notFound, Refusal, type Context } from '../services/kernel';
import { addressLabel } from '../services/shipping';
import { isPublic, isSigned } from '../services/uploads';

const STORED_PATH = /^\/files\/([a-z]+\/[\da-f]{2}\/[\da-f-]{36}\.(?:jpg|thumb\.jpg|pdf))$/;

/** Images and printed pages cannot send a token, so private ones are reached by signed URLs. */
export function fileRouter(ctx: Context): Router {
    const assertSigned = ({ path, query }: Request) => {
        if (!isSigned(ctx, path, query))
            throw new Refusal('forbidden', 'This link has expired. Open it again from the app.');
    };
    return Router()
        .get(STORED_PATH, async (request, response) => {
            const path = String(request.params[0]);
            if (!isPublic(path)) assertSigned(request);
            const bytes = await ctx.files.read(path);
            if (!bytes) throw notFound('file');
            response.set(
                'Cache-Control',
                isPublic(path) ? 'public, max-age=31536000, immutable' : 'private, max-age=600'
            );
            response.type(extname(path)).send(bytes);
        })
        .get('/labels/:id', async (request, response) => {
            assertSigned(request);
            response.set('Cache-Control', 'no-store').send(await addressLabel(ctx, request.params.id));
        });
}
