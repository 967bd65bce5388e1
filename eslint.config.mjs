import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

// Each server folder may import only those before it.
const SERVICES = `accounts uploads notifications rates ledger sellers search listings
    orders escrow checkout shipping review account-deletion`.split(/\s+/);
const SERVER_LAYERS = [
    'config',
    'providers',
    'services/kernel',
    ...SERVICES.map((name) => `services/${name}`),
    'jobs',
    'middleware',
    'routes',
    'sandbox'
].map((folder) => `src/${folder}`);
const APP_LAYERS = ['constants', 'utils', 'services', 'contexts', 'hooks', 'components', 'screens'].map(
    (folder) => `mobile/src/${folder}`
);
const downwardsOnly = (layers) => layers.slice(0, -1).map((target, i) => ({ target, from: layers.slice(i + 1) }));

export default ts.config(
    { ignores: ['**/dist', '**/.expo', '.cache', '.sandbox', 'test-results'] },
    js.configs.recommended,
    ts.configs.strict,
    {
        languageOptions: { globals: globals.node },
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import-x/ignore': ['node_modules'],
            'import-x/resolver-next': [createTypeScriptImportResolver()]
        },
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            '@typescript-eslint/consistent-type-imports': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': [
                'error',
                {
                    basePath: import.meta.dirname,
                    zones: [
                        ...downwardsOnly(SERVER_LAYERS),
                        ...downwardsOnly(APP_LAYERS),
                        { target: ['src/app.ts', 'src/server.ts'], from: 'src/sandbox' },
                        { target: 'contract/src', from: ['src', 'mobile', 'node_modules'] },
                        { target: 'mobile/src', from: 'src' }
                    ]
                }
            ]
        }
    },
    {
        files: ['src/**/*.ts', 'mobile/src/**/*.{ts,tsx}'],
        languageOptions: { parserOptions: { projectService: true } },
        rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' }
    },
    {
        files: ['mobile/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
    },
    {
        files: ['**/tests/**', '**/*.config.js'],
        languageOptions: { globals: globals.jest },
        rules: { '@typescript-eslint/no-require-imports': 'off' }
    }
);
