export default async function stopSandboxes() {
    await Promise.all(globalThis.sandboxes.map((sandbox) => sandbox.stop()));
}
