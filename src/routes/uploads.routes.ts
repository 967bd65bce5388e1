import { UPLOAD_PURPOSES } from '@vintage-parts/contract';
import { z } from 'zod';
import { signedIn } from '../middleware/guards';
import { readFile } from '../middleware/read-file';
import { saveUpload } from '../services/uploads';
import { choice } from './fields';
import { route } from './route';

const purpose = z.object({ purpose: choice(UPLOAD_PURPOSES) });

export const uploadRoutes = [
    route(
        'POST /uploads',
        signedIn,
        { summary: 'Upload a photo or document', query: purpose, readBody: readFile, status: 201, limits: ['upload'] },
        ({ ctx, actor, query, request }) => saveUpload(ctx, actor.id, query.purpose, request.file?.path ?? '')
    )
];
