const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** The API suites run on the embedded database, and again on a PostgreSQL server when one is named. */
module.exports = {
    roots: onPostgres ? ['tests/api', 'tests/postgres'] : ['contract/tests', 'tests/unit', 'tests/api'],
    testMatch: ['**/*.test.ts'],
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
    transform: {
        '\\.ts$': [
            'ts-jest',
            { diagnostics: false, tsconfig: { module: 'commonjs', target: 'es2023', isolatedModules: true } }
        ]
    }
};
