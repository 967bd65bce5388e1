// CommonJS, which is the one form that the scripts, jest and Playwright can all load.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { createServer } = require('node:net');

exports.freePort = () =>
    new Promise((resolve, reject) => {
        const probe = createServer().on('error', reject);
        probe.listen(0, '127.0.0.1', () => {
            const { port } = probe.address();
            probe.close(() => resolve(port));
        });
    });
