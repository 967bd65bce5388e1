import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, unlessCurrent } from './run.mjs';

/** No dependency needs its install script, and ours would build before we are ready to. */
export const install = () =>
    unlessCurrent('node_modules/.installed', ['package-lock.json'], 'Installing packages…', () => {
        const command = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
        return run('npm', [...command, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']);
    });

export async function buildServer() {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
    rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true });
    await build({
        absWorkingDir: ROOT,
        entryPoints: {
            cli: 'src/cli.ts',
            sandbox: 'src/sandbox/index.ts',
            'shrink-process': 'src/services/uploads/shrink-process.ts'
        },
        outdir: 'dist/server',
        bundle: true,
        // Only ES modules can be split, and splitting keeps the sandbox out of the live service.
        format: 'esm',
        splitting: true,
        outExtension: { '.js': '.mjs' },
        platform: 'node',
        target: 'node20',
        banner: { js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);" },
        external: [...Object.keys(dependencies), 'vintage-parts']
    });
    writeFileSync(join(ROOT, 'dist/cli.js'), "#!/usr/bin/env node\nimport('./server/cli.mjs');\n", { mode: 0o755 });
}

/** JSON Schemas of the API's replies, by call, for the OpenAPI page. */
export const buildReplySchemas = () =>
    unlessCurrent('dist/.schemas', ['contract/src'], 'Describing the API…', async () => {
        const { createGenerator } = await import('ts-json-schema-generator');
        const path = join(ROOT, 'contract/src/api/*.ts');
        const generator = createGenerator({ path, skipTypeCheck: true, additionalProperties: true, encodeRefs: false });
        const definitions = {
            ...generator.createSchema('Calls').definitions,
            ...generator.createSchema('ErrorReply').definitions
        };
        const { Calls, ...components } = JSON.parse(
            JSON.stringify(definitions)
                .replaceAll('#/definitions/', '#/components/schemas/')
                .replaceAll(/Page<(\w+)>/g, 'Page_of_$1')
        );
        const replies = Object.entries(Calls.properties).map(([call, { properties }]) => [call, properties.reply]);
        writeFileSync(
            join(ROOT, 'dist/reply-schemas.json'),
            JSON.stringify({ replies: Object.fromEntries(replies), components })
        );
    });

const APP_SOURCES = ['contract/src', 'mobile/src', 'mobile/App.tsx', 'mobile/app.json', 'package-lock.json'];

export const buildWebApp = () =>
    unlessCurrent('dist/web/.built', APP_SOURCES, 'Building the app for the browser…', () =>
        run('expo', ['export', '--platform', 'web', '--output-dir', '../dist/web'], { cwd: 'mobile' })
    );

export async function build() {
    await buildServer();
    await Promise.all([buildWebApp(), buildReplySchemas()]);
}
