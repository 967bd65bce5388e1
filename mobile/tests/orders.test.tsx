import { Linking } from 'react-native';
import { backstage } from '../../tests/support/order-backstage';
import { fillInCheck, ORDER_STORIES, PAID } from '../../tests/support/order-stories';
import {
    control,
    device,
    foreground,
    market,
    network,
    openAs,
    sees,
    seesNo,
    startApp,
    tap,
    type,
    waitFor
} from './support/app';

const stage = backstage(market);
const app = { tap, type, sees, seesNo, takePhoto: () => tap('Take photo') };
const lost = () => Promise.reject(new TypeError('Network request failed'));

test.each(Object.entries(ORDER_STORIES))('%s', (_name, story) =>
    story({ market, stage, expect, openAs: (person, path) => openAs(person, path).then(() => app) })
);

async function atPaymentSheet() {
    const sale = await stage.partOnSale();
    await openAs(sale.buyer, `/checkout/${sale.listing.id}`);
    await tap('Pay');
    await sees('Pay with');
    const [order] = await stage.ordersOf(sale.buyer);
    return { ...sale, order };
}

test('Acceptance check 11: Sold-out race', async () => {
    const { buyer, listing, order } = await atPaymentSheet();
    const rival = await market.buyer();
    const rivalOrder = await stage.placeOrder(rival, listing);
    const rivalPaying = stage.pay(rival, rivalOrder, 'sandbox_slow_ok');
    await waitFor(async () => expect((await stage.order(rival, rivalOrder)).payment).not.toBeNull());

    await tap('Pay $125.00');
    await sees('Just sold out');
    expect((await rivalPaying).status).toBe('paid_in_escrow');
    expect(await stage.moneyMoved(order)).toEqual([]);
    await waitFor(async () => expect((await stage.order(buyer, order)).status).toBe('cancelled'));
});

test('checkout asks for an address only once it knows that none is chosen', async () => {
    const { buyer, listing } = await stage.partOnSale();
    let sendAddresses;
    const held = new Promise((resolve) => (sendAddresses = resolve));
    network.intercept = (url, send) => (url.includes('/addresses') ? held.then(send) : send());
    await openAs(buyer, `/checkout/${listing.id}`);
    await sees('Deliver to');
    await seesNo('Save an address to see the total.');

    sendAddresses();
    await tap('Add an address');
    await sees('Save an address to see the total.');
});

describe('paying', () => {
    test('the gateway’s own page opens, and a restart returns to the payment', async () => {
        const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        const { buyer, order } = await atPaymentSheet();
        await tap(/^Card with bank approval/);
        await tap('Pay $125.00');
        await sees('Finish on the payment page');
        const [page] = openURL.mock.lastCall;
        expect(page).toContain((await stage.order(buyer, order)).action_url);

        await startApp();
        await sees('Finish on the payment page');
        await fetch(page, { method: 'POST', body: new URLSearchParams({ answer: 'approve' }) });
        await sees(PAID);

        await startApp();
        await control('Search parts');
        await seesNo(PAID);
    });

    test('a connection lost after the charge ends on the paid order', async () => {
        const { order } = await atPaymentSheet();
        network.intercept = async (url, send) => {
            const reply = await send();
            if (url.endsWith('/pay')) network.connected = false;
            return network.connected ? reply : lost();
        };
        await tap('Pay $125.00');
        await sees('Still confirming your payment');
        network.connected = true;
        await foreground();
        await sees(PAID);
        expect(await stage.moneyMoved(order)).toEqual(['charge 12500']);
    });

    test('a request that never arrived can be sent again', async () => {
        await atPaymentSheet();
        network.intercept = (url, send) => (url.endsWith('/pay') ? lost() : send());
        await tap('Pay $125.00');
        await sees('The payment did not go through');
        network.intercept = undefined;
        await tap('Try again: pay $125.00');
        await sees(PAID);
    });

    test('a changed price charges nothing, and the checkout starts again at the new one', async () => {
        const { seller, listing, order } = await atPaymentSheet();
        await stage.edit(seller, listing, { price_cents: 20000 });
        await stage.decide('listings', listing, 'approve');
        await tap('Pay $125.00');
        await sees('The price has changed');
        await tap('Start again');
        await sees('$230.00');
        expect(await stage.moneyMoved(order)).toEqual([]);
    });

    test('an expired quote is replaced before anything is ordered', async () => {
        const { buyer, listing } = await stage.partOnSale();
        await openAs(buyer, `/checkout/${listing.id}`);
        await sees('Summary');
        await stage.passHours(1);
        await tap('Pay');
        await sees(/quote had expired/);
        await tap('Pay');
        await sees('Pay with');
    });

    test('a parcel that no forwarder carries cannot be paid for', async () => {
        const { buyer, listing } = await stage.partOnSale({ weight_g: 1_000_000, length_mm: 5000 });
        await openAs(buyer, `/checkout/${listing.id}`);
        await sees('No shipping to this address');
        expect(await control('Pay')).toBeDisabled();
    });
});

describe('the pre-shipment check', () => {
    test('Acceptance check 8: Check rejection, from the reviewer’s screen', async () => {
        const { seller, order } = await market.order('check_submitted');
        await openAs(await market.reviewer(), `/review/checks/${order.check.id}`);
        await tap('Reject');
        await tap('Too little padding');
        await tap('Reject');
        await sees('Rejected');

        await openAs(seller, `/orders/${order.id}`);
        await sees('Check rejected');
        await sees('Add at least 5 cm of padding on every side.');
        expect(await control('Resubmit the check')).toBeEnabled();
    });

    test('a denied camera links to the settings, and works on coming back', async () => {
        const { seller, order } = await market.order('paid_in_escrow');
        device.cameraAllowed = false;
        await openAs(seller, `/orders/${order.id}/check`);
        await tap('Open the camera');
        await sees('Camera access is off');
        await tap('Open settings');
        expect(device.settingsOpened).toBe(1);

        device.cameraAllowed = true;
        await foreground();
        await tap('Take photo');
        await sees('Photo 2 of 9');
    });

    test('nothing is lost to a dead connection or a restart', async () => {
        const { seller, order } = await market.order('paid_in_escrow');
        const checklist = await stage.checklist(seller, order);
        await openAs(seller, `/orders/${order.id}/check`);
        await sees('Pack it this way');
        network.connected = false;
        await fillInCheck(app, checklist);
        await sees(/^Not sent yet/);
        expect(await control('Submit check')).toBeDisabled();

        network.connected = true;
        await startApp(`/orders/${order.id}/check`);
        await tap('Submit check');
        await sees('Check in review');
    });
});

describe('an order', () => {
    test('keeps its last tracking events offline, where receipt cannot be confirmed', async () => {
        const { buyer, order } = await market.order('shipped');
        await stage.report(order, 'in_transit');
        await openAs(buyer, `/orders/${order.id}`);
        await sees('In transit');
        network.connected = false;
        await foreground();
        await sees("Couldn't refresh the tracking");
        await sees('In transit');
        await sees('Not available while you are offline.');
        expect(await control('Confirm received')).toBeDisabled();
    });

    test('is disputed with one tap when the deadline nears and no parcel has come', async () => {
        const { buyer, order } = await market.order('shipped');
        await stage.report(order, 'in_transit');
        await stage.passHours(12 * 24);
        await openAs(buyer, `/orders/${order.id}`);
        await sees(/^The seller is paid in 2 days/);
        await tap('Dispute as not received');
        await sees('Dispute: not received');
    });

    test('is refunded when its seller cancels', async () => {
        const { seller, order } = await market.order('paid_in_escrow');
        await openAs(seller, `/orders/${order.id}`);
        await tap('Cancel order');
        await tap('Cancel the order');
        await sees(/^Refund of .* to the buyer$/);
        expect(await stage.order(seller, order)).toMatchObject({ status: 'cancelled', escrow: 'returned' });
    });
});
