import { Router } from 'express';
import { readFileSync } from 'node:fs';
import swaggerUi from 'swagger-ui-express';
import { z } from 'zod';
import { packagePath } from '../config/paths';
import type { Route } from './route';

interface Schema {
    type?: string;
    properties?: Record<string, Schema>;
    required?: string[];
}

/** The build derives these from the contract's types. */
interface ReplySchemas {
    replies: Record<string, Schema>;
    components: Record<string, Schema>;
}

const inputSchema = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' }) as Schema;
const json = (schema: unknown) => ({ 'application/json': { schema } });
const MULTIPART = {
    'multipart/form-data': { schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } }
};

function operation({ call, guard, options }: Route, reply: Schema | undefined) {
    const query = options.query && inputSchema(options.query);
    const inPath = [...call.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' }
    }));
    const inQuery = Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query?.required?.includes(name) ?? false,
        schema
    }));
    const content = options.body ? json(inputSchema(options.body)) : options.readBody && MULTIPART;
    const empty = reply?.type === 'null';
    const status = typeof options.status === 'number' ? options.status : empty ? 204 : 200;
    return {
        tags: [call.split('/')[1]],
        summary: options.summary,
        description: `Who may call it: ${guard.audience ?? 'Anyone'}.`,
        security: guard.audience ? [{ session: [] }] : [],
        parameters: [...inPath, ...inQuery],
        requestBody: content && { content },
        responses: {
            [status]: { description: 'Success', content: empty ? undefined : json(reply) },
            default: { description: 'A refusal', content: json({ $ref: '#/components/schemas/ErrorReply' }) }
        }
    };
}

function openApiDocument(routes: Route[]) {
    const read = (...path: string[]) => JSON.parse(readFileSync(packagePath(...path), 'utf8'));
    const { replies, components }: ReplySchemas = read('dist', 'reply-schemas.json');
    const paths: Record<string, object> = {};
    for (const route of routes) {
        const [method = '', path = ''] = route.call.replace(/:(\w+)/g, '{$1}').split(' ');
        paths[path] = { ...paths[path], [method.toLowerCase()]: operation(route, replies[route.call]) };
    }
    return {
        openapi: '3.1.0',
        info: { title: 'Vintage Parts API', version: read('package.json').version },
        servers: [{ url: '/api/v1' }],
        paths,
        components: { schemas: components, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } }
    };
}

export function docsRouter(routes: Route[]): Router {
    let document: object | undefined;
    const page = {
        customSiteTitle: 'Vintage Parts API',
        swaggerOptions: { url: '/docs/openapi.json', validatorUrl: null }
    };
    return Router()
        .get('/docs/openapi.json', (_request, response) => response.json((document ??= openApiDocument(routes))))
        .use('/docs', swaggerUi.serveFiles(undefined, page), swaggerUi.setup(undefined, page));
}
