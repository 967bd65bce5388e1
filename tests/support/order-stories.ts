// Stories that run unchanged in a browser and under the phone presets. Each gets:
// `stage` from `backstage`, `market`, the runner's `expect`, and `openAs(person, path)`, which returns the app's
// `tap`, `type`, `sees`, `seesNo` and `takePhoto`, with `isAccessible` where axe can run.

const DAY_MS = 24 * 3_600_000;
export const PAID = 'Paid, held in escrow';

export async function fillInCheck(app, checklist) {
    for (const { label } of checklist) await app.tap(label);
    await app.tap('Open the camera');
    for (let photo = 1; photo <= 9; photo++) {
        await app.sees(`Photo ${photo} of 9`);
        await app.takePhoto();
    }
    await app.sees(/^9 of 9 taken/);
    const box = { Weight: '1,2', Length: '20', Width: '15', Height: '4 in' };
    for (const [label, text] of Object.entries(box)) await app.type(label, text);
}

export const ORDER_STORIES = {
    async 'Acceptance check 5: Checkout total'({ stage, openAs }) {
        const { buyer, listing } = await stage.partOnSale({ quantity: 2 });
        const app = await openAs(buyer, `/listings/${listing.id}`);
        await app.tap('Buy');
        await app.sees('Summary');
        for (const amount of ['$100.00', '$20.00', '$5.00', '$125.00']) await app.sees(amount);
        await app.sees(/held until delivery, for at most 14 days/);
        await app.isAccessible?.();

        await app.tap('Increase quantity');
        await app.sees('Parts (2 × $100.00)');
        await app.sees('$10.00');
    },

    async 'Acceptance check 6: Payment success'({ stage, openAs, expect }) {
        const { buyer, listing } = await stage.partOnSale();
        const app = await openAs(buyer, `/checkout/${listing.id}`);
        await app.tap('Pay');
        await app.sees(/no real money moves/);
        await app.tap('Pay $125.00');
        await app.sees(PAID);
        await app.sees('14 days left');

        const [order] = await stage.ordersOf(buyer);
        expect(order.status).toBe('paid_in_escrow');
        expect(Date.parse(order.escrow_deadline) - Date.parse(order.paid_at)).toBe(14 * DAY_MS);
        expect(await stage.moneyMoved(order)).toEqual(['charge 12500']);
        await app.isAccessible?.();
    },

    async 'Acceptance check 7: Tracking needs a passed check'({ market, stage, openAs, expect }) {
        const { seller, order } = await market.order('paid_in_escrow');
        let app = await openAs(seller, `/orders/${order.id}/tracking`);
        await app.sees(/after its pre-shipment check is approved/);
        await app.seesNo('Tracking number');
        await app.tap('View the order');
        await app.sees(PAID);
        await app.seesNo('Book pickup');

        await app.tap('Start pre-shipment check');
        await app.tap('Submit check');
        await app.sees('Take all 9 photos.');
        await app.isAccessible?.();
        await fillInCheck(app, await stage.checklist(seller, order));
        await app.tap('Submit check');
        await app.sees('Check in review');
        await app.seesNo('Enter tracking');
        const { check } = await stage.order(seller, order);
        expect(check).toMatchObject({ weight_g: 1200, height_mm: 102 });
        expect(new Set(check.photo_paths).size).toBe(9);

        await stage.decide('checks', check, 'approve');
        app = await openAs(seller, `/orders/${order.id}`);
        await app.tap('Enter tracking');
        await app.type('Tracking number', ` vp ${order.id.slice(0, 8)} `);
        await app.tap('Mark as shipped');
        await app.sees(`VP${order.id.slice(0, 8).toUpperCase()}`);
        expect((await stage.order(seller, order)).status).toBe('shipped');
    },

    async 'Acceptance check 8: Check rejection'({ market, stage, openAs, expect }) {
        const { seller, order } = await market.order('check_submitted');
        const first = (await stage.order(seller, order)).check;
        const reason = 'The part touches the side of the box.';
        await stage.decide('checks', first, 'reject', reason);

        const app = await openAs(seller, '/orders?role=seller');
        await app.sees('Waiting for you');
        await app.isAccessible?.();
        await app.tap(/, Check rejected, /);
        await app.sees(reason);
        await app.tap('Resubmit the check');
        await app.tap('Retake photo: Inner padding');
        await app.takePhoto();
        await app.seesNo('Photo 8 of 9');
        for (const { label } of await stage.checklist(seller, order)) await app.tap(label);
        await app.tap('Submit check');
        await app.sees('Check in review');

        const second = (await stage.order(seller, order)).check;
        expect(second.photos.filter(({ path }) => !first.photo_paths.includes(path)).map(({ label }) => label)).toEqual(
            ['Inner padding']
        );
    },

    async 'Acceptance check 9: Confirm receipt'({ market, stage, openAs, expect }) {
        const { buyer, order } = await market.order('delivered');
        const app = await openAs(buyer, `/orders/${order.id}`);
        await app.sees('2 days left');
        await app.tap('Confirm received');
        await app.tap('Not yet');
        expect((await stage.order(buyer, order)).status).toBe('delivered');
        await app.tap('Confirm received');
        await app.tap('Release the money');
        await app.sees('Completed');

        await app.tap('Rate the seller');
        await app.tap('4 stars');
        await app.isAccessible?.();
        await app.tap('Submit rating');
        await app.sees('Your rating');
        expect(await stage.order(buyer, order)).toMatchObject({
            status: 'completed',
            escrow: 'released',
            rating: { stars: 4 }
        });
    },

    async 'Acceptance check 10: Dispute freezes release'({ market, stage, openAs, expect }) {
        const { buyer, seller, order } = await market.order('shipped');
        let app = await openAs(buyer, `/orders/${order.id}`);
        await app.tap('Open dispute');
        await app.type('What happened', 'A cooling fin is broken off.');
        await app.tap('Submit dispute');
        await app.sees('Choose what went wrong.');
        await app.isAccessible?.();
        await app.tap(/^Damaged/);
        await app.tap('Submit dispute');
        await app.sees('Disputed');

        await stage.report(order, 'delivered');
        await stage.passHours(3 * 24);
        app = await openAs(seller, `/orders/${order.id}`);
        await app.sees(/frozen in escrow$/);
        await app.sees('A cooling fin is broken off.');
        await app.tap('Add a statement');
        await app.type('What happened', 'It was whole in the check.');
        await app.tap('Submit statement');
        await app.sees('You');
        await app.isAccessible?.();
        expect(await stage.order(buyer, order)).toMatchObject({
            status: 'disputed',
            escrow: 'held',
            dispute: { reason: 'damaged' }
        });
        expect(await stage.moneyMoved(order)).toEqual([`charge ${order.total_cents}`]);
    },

    async 'a declined payment can be tried again, and is charged once'({ stage, openAs, expect }) {
        const { buyer, listing } = await stage.partOnSale();
        const app = await openAs(buyer, `/checkout/${listing.id}`);
        await app.tap('Pay');
        await app.tap(/^Declined card/);
        await app.tap('Pay $125.00');
        await app.sees('Payment declined');
        await app.isAccessible?.();
        await app.tap(/^Test card/);
        await app.tap('Try again: pay $125.00');
        await app.sees(PAID);
        expect(await stage.moneyMoved(...(await stage.ordersOf(buyer)))).toEqual(['charge 12500']);
    },

    async 'a charge whose reply is lost is confirmed without paying again'({ stage, openAs, expect }) {
        const { buyer, listing } = await stage.partOnSale();
        const app = await openAs(buyer, `/checkout/${listing.id}`);
        await app.tap('Pay');
        await app.tap(/^Lost reply/);
        await app.tap('Pay $125.00');
        await app.sees('Still confirming your payment');
        await app.sees(PAID);
        expect(await stage.moneyMoved(...(await stage.ordersOf(buyer)))).toEqual(['charge 12500']);
    }
};
