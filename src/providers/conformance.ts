import { codesOf, dayOf, hoursAfter, TRACKING_LABELS, trackingNumberFault } from '@vintage-parts/contract';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { realTime } from '../config/clock';
import { withinDeadline } from './deadline';
import type { Forwarder, PickupRequest } from './forwarder';
import type { GatewayOutcome, GatewayRequest, PaymentGateway } from './gateway';

export interface Finding {
    rule: string;
    /** Null when the provider keeps the rule. */
    fault: string | null;
}

const SETTLE_SECONDS = 30;
const SAMPLE_ACCOUNT = { account_holder: 'Sample Seller', account_number: 'DE89370400440532013000' };
const SAMPLE_ADDRESS = {
    name: 'Sample Rider',
    line1: '12 Piston Road',
    line2: null,
    city: 'Dayton',
    region: 'OH',
    postcode: '45402',
    country: 'US',
    phone: '+1 937 555 0100'
};

async function tryRules(rules: Record<string, () => Promise<unknown>>): Promise<Finding[]> {
    const findings: Finding[] = [];
    for (const [rule, attempt] of Object.entries(rules)) {
        findings.push({ rule, fault: await attempt().then(() => null, String) });
    }
    return findings;
}

const newPayment = (currency = 'USD'): GatewayRequest => ({
    key: randomUUID(),
    orderId: randomUUID(),
    amountCents: 1234,
    currency
});

/** Tries the rules that escrow relies on. It charges, refunds and pays out, so give it a test account. */
export function checkGateway(
    gateway: PaymentGateway,
    { goodToken, declinedToken }: { goodToken: string; declinedToken: string }
): Promise<Finding[]> {
    const lookUp = (key: string) => withinDeadline(gateway.lookUp(key));
    const charge = (request: GatewayRequest, token = goodToken) =>
        gateway.charge({ ...request, token, returnUrl: `https://example.com/orders/${request.orderId}` });

    async function settle(key: string, call: Promise<GatewayOutcome>) {
        let outcome: GatewayOutcome | null = await withinDeadline(call);
        for (let waited = 0; outcome?.status === 'pending' && waited < SETTLE_SECONDS; waited++) {
            outcome = await sleep(1000, key).then(lookUp);
        }
        return outcome;
    }

    async function referenceOf(request: GatewayRequest, call: Promise<GatewayOutcome>): Promise<string> {
        const outcome = await settle(request.key, call);
        assert(
            outcome?.status === 'succeeded' && outcome.reference,
            `Expected success with a reference, got ${JSON.stringify(outcome)}`
        );
        assert.deepEqual([outcome.amountCents, outcome.currency], [request.amountCents, request.currency]);
        return outcome.reference;
    }

    /** Sends one request twice at once and then again, as racing processes and a retry would. */
    async function movesOnce(request: GatewayRequest, send: () => Promise<GatewayOutcome>) {
        const references = await Promise.all([referenceOf(request, send()), referenceOf(request, send())]);
        references.push(await referenceOf(request, send()));
        assert(new Set(references).size === 1, `One key gave several references: ${references.join(', ')}`);
        const known = await lookUp(request.key);
        assert(known, 'lookUp does not know the key');
        assert.equal(await referenceOf(request, Promise.resolve(known)), references[0]);
    }

    const chargesOnce = (request: GatewayRequest) => movesOnce(request, () => charge(request));

    return tryRules({
        'An unknown key is looked up as null': async () => assert.equal(await lookUp(randomUUID()), null),
        'A charge moves its amount once': () => chargesOnce(newPayment()),
        'A charge in yen moves its amount once': () => chargesOnce(newPayment('JPY')),
        'A decline is an answer, and is final': async () => {
            const request = newPayment();
            const outcome = await settle(request.key, charge(request, declinedToken));
            assert(
                outcome?.status === 'failed' && outcome.reason,
                `Expected failure with a reason, got ${JSON.stringify(outcome)}`
            );
            assert.equal((await withinDeadline(charge(request, declinedToken))).status, 'failed');
            assert.equal((await lookUp(request.key))?.status, 'failed');
        },
        'A refund moves its amount once': async () => {
            const paid = newPayment();
            const request = { ...paid, key: randomUUID(), chargeReference: await referenceOf(paid, charge(paid)) };
            await movesOnce(request, () => gateway.refund(request));
        },
        'A payout moves its amount once': async () => {
            const account = await withinDeadline(
                gateway.savePayoutAccount({ ...SAMPLE_ACCOUNT, userId: randomUUID() })
            );
            assert('reference' in account, `The sample account was refused: ${JSON.stringify(account)}`);
            assert(
                !account.reference.includes(SAMPLE_ACCOUNT.account_number),
                'The reference holds the account number'
            );
            const request = { ...newPayment(), accountReference: account.reference };
            await movesOnce(request, () => gateway.payout(request));
        }
    });
}

/** Tries the rules that shipping relies on. It books pickups and calls them off, so give it a test account. */
export function checkForwarder(forwarder: Forwarder, { carrier }: { carrier: string }): Promise<Finding[]> {
    async function book(request: PickupRequest): Promise<string> {
        const booking = await withinDeadline(forwarder.bookPickup(request));
        assert('trackingNumber' in booking, `The sample pickup was refused: ${JSON.stringify(booking)}`);
        return booking.trackingNumber;
    }

    async function withBooking(work: (trackingNumber: string, request: PickupRequest) => Promise<void>) {
        const shipment = { orderId: randomUUID(), carrier };
        const parcel = { weight_g: 1000, length_mm: 200, width_mm: 150, height_mm: 100 };
        const date = dayOf(hoursAfter(realTime(), 48));
        const request = { ...shipment, date, parcel, from: SAMPLE_ADDRESS, to: SAMPLE_ADDRESS };
        await work(await book(request), request).finally(() => withinDeadline(forwarder.cancelPickup(shipment)));
    }

    return tryRules({
        'Booking an order again gives the same usable number': () =>
            withBooking(async (number, request) => {
                assert(!trackingNumberFault(number), `${number} is not 8 to 40 letters and digits`);
                assert.equal(await book(request), number);
            }),
        'Each order gets its own number': () =>
            withBooking((first) => withBooking(async (second) => assert.notEqual(second, first))),
        'A parcel is followed only for its own order': () =>
            withBooking(async (trackingNumber, { orderId }) => {
                const follow = (id: string) =>
                    withinDeadline(forwarder.follow({ orderId: id, carrier, trackingNumber }));
                assert.deepEqual(
                    { own: await follow(orderId), other: await follow(randomUUID()) },
                    { own: true, other: false }
                );
            }),
        'Events are well formed, and the same each time': () =>
            withBooking(async (trackingNumber) => {
                const track = () => withinDeadline(forwarder.track({ carrier, trackingNumber }));
                const [events, later] = [await track(), await track()];
                for (const { code, description, occurredAt } of events) {
                    assert(codesOf(TRACKING_LABELS).includes(code), `${code} is not a tracking code`);
                    assert(description && Date.parse(occurredAt), `The ${code} event needs a description and a time`);
                    assert(
                        later.some((event) => event.code === code && event.occurredAt === occurredAt),
                        `The ${code} event changed between two calls`
                    );
                }
            }),
        'An unsigned webhook is read as null': async () =>
            assert.equal(await withinDeadline(forwarder.readWebhook({ headers: {}, body: Buffer.from('{}') })), null)
    });
}
