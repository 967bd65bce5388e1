import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SetupError } from '../config/setup-error';
import { FORWARDER_METHODS, type Forwarder } from './forwarder';
import { GATEWAY_METHODS, type PaymentGateway } from './gateway';

/** An operator's module has a default export: a function that returns the provider, or a promise of it. */
async function loadProvider<Provider>(path: string, methods: readonly string[]): Promise<Provider> {
    let provider: Record<string, unknown>;
    try {
        const module = await import(pathToFileURL(resolve(path)).href);
        provider = await module.default();
    } catch (error) {
        throw new SetupError(`${path} could not be loaded: ${(error as Error).message}`);
    }
    const missing = methods.filter((name) => typeof provider?.[name] !== 'function');
    if (missing.length) throw new SetupError(`${path} lacks these methods: ${missing.join(', ')}.`);
    return provider as Provider;
}

export async function loadGateway(path: string): Promise<PaymentGateway> {
    const gateway = await loadProvider<PaymentGateway>(path, GATEWAY_METHODS);
    if (!gateway.methods?.length) throw new SetupError(`${path} offers no payment methods.`);
    return gateway;
}

export const loadForwarder = (path: string): Promise<Forwarder> => loadProvider(path, FORWARDER_METHODS);
