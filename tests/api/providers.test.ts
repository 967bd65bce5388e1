import { randomUUID } from 'node:crypto';
import { checkForwarder, checkGateway } from '../../src/providers/conformance';
import { command, PROVIDER_MODULES } from '../support/live-process';
import { startTestServer } from '../support/test-server';

const TOKENS = { goodToken: 'sandbox_ok', declinedToken: 'sandbox_declined' };
const CARRIER = { carrier: 'Sample Standard' };

let server, gateway, forwarder;
beforeAll(async () => {
    server = await startTestServer();
    ({ gateway, forwarder } = server.ctx);
});
afterAll(() => server.stop());

const faults = async (checking) => (await checking).filter(({ fault }) => fault).map(({ rule }) => rule);
const altered = (provider, changes) => Object.assign(Object.create(provider), changes);

test('the stand-ins keep every rule', async () => {
    expect(await faults(checkGateway(gateway, TOKENS))).toEqual([]);
    expect(await faults(checkForwarder(forwarder, CARRIER))).toEqual([]);
});

test.each([
    [
        'ignores the key of a charge',
        'A charge moves its amount once',
        { charge: (request) => gateway.charge({ ...request, key: randomUUID() }) }
    ],
    [
        'ignores the key of a payout',
        'A payout moves its amount once',
        { payout: (request) => gateway.payout({ ...request, key: randomUUID() }) }
    ],
    [
        'refunds too little',
        'A refund moves its amount once',
        { refund: (request) => gateway.refund({ ...request, amountCents: 1 }) }
    ],
    ['forgets its payments', 'A decline is an answer, and is final', { lookUp: async () => null }],
    [
        'throws on an unknown key',
        'An unknown key is looked up as null',
        { lookUp: () => Promise.reject(new Error('404')) }
    ]
])('a gateway that %s fails', async (_fault, rule, changes) => {
    expect(await faults(checkGateway(altered(gateway, changes), TOKENS))).toContain(rule);
});

test.each([
    [
        'books twice',
        'Booking an order again gives the same usable number',
        { bookPickup: async () => ({ trackingNumber: randomUUID() }) }
    ],
    ['follows any parcel', 'A parcel is followed only for its own order', { follow: async () => true }],
    ['uses its own codes', 'Events are well formed, and the same each time', { track: async () => [{ code: 'DLV' }] }],
    ['checks no signature', 'An unsigned webhook is read as null', { readWebhook: async () => [] }]
])('a forwarder that %s fails', async (_fault, rule, changes) => {
    expect(await faults(checkForwarder(altered(forwarder, changes), CARRIER))).toContain(rule);
});

test('the command tries an operator’s module, and exits 1 on a fault', async () => {
    const check = (...args) => command(['check', ...args], { GATEWAY_RECORDS: server.filesDir }).ended;
    const withTokens = (declined) =>
        check('gateway', PROVIDER_MODULES.GATEWAY_MODULE, '--good-token', 'card', '--declined-token', declined);
    const results = await Promise.all([
        withTokens('declined'),
        withTokens('card'),
        check('forwarder', PROVIDER_MODULES.FORWARDER_MODULE, '--carrier', 'Any'),
        check('forwarder', PROVIDER_MODULES.GATEWAY_MODULE, '--carrier', 'Any')
    ]);
    expect(results).toEqual([
        { code: 0, output: expect.stringContaining('ok    A refund') },
        { code: 1, output: expect.stringContaining('FAIL  A decline') },
        { code: 0, output: expect.stringContaining('ok    Each order') },
        { code: 1, output: expect.stringContaining('lacks these methods: bookPickup') }
    ]);
});
