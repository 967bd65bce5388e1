import { startSandbox } from '../../../tests/support/sandbox-process';

/** One sandbox for each worker, so that a test may move the clock or work through a queue. */
export default async function startSandboxes({ maxWorkers }) {
    globalThis.sandboxes = await Promise.all(Array.from({ length: maxWorkers }, () => startSandbox()));
    process.env.SANDBOX_URLS = globalThis.sandboxes.map(({ url }) => url).join(' ');
}
