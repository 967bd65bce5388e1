import { backstage } from '../support/order-backstage';
import { ORDER_STORIES, PAID } from '../support/order-stories';
import { withCamera } from './camera';
import { expect, test } from './fixtures';

for (const [name, story] of Object.entries(ORDER_STORIES)) {
    test(name, ({ market, openAs }) =>
        story({
            market,
            expect,
            stage: backstage(market),
            openAs: async (person, path) => withCamera(await openAs(person, path))
        })
    );
}

test('Acceptance check 11: Sold-out race', async ({ market, openAs }) => {
    const stage = backstage(market);
    const { buyer, listing } = await stage.partOnSale();
    const buyers = [buyer, await market.buyer()];
    const apps = await Promise.all(buyers.map((person) => openAs(person, `/checkout/${listing.id}`)));
    for (const app of apps) {
        await app.tap('Pay');
        await app.tap(/^Slow card/);
    }
    const orders = (await Promise.all(buyers.map(stage.ordersOf))).flat();
    await Promise.all(apps.map((app) => app.tap('Pay $125.00')));

    const outcomes = await Promise.all(
        apps.map((app) => app.text(new RegExp(`^(${PAID}|Just sold out)$`)).innerText())
    );
    expect([...outcomes].sort()).toEqual(['Just sold out', PAID]);
    expect(await stage.moneyMoved(...orders)).toEqual(['charge 12500']);
    const loser = outcomes.indexOf('Just sold out');
    await apps[loser].isAccessible();
    await expect.poll(async () => (await stage.order(buyers[loser], orders[loser])).status).toBe('cancelled');
});

test('Acceptance check 8: Check rejection, from the reviewer’s screen', async ({ market, openAs }) => {
    const { seller, order } = await market.order('check_submitted');
    const reviewer = await openAs(await market.reviewer(), `/review/checks/${order.check.id}`);
    await reviewer.tap('Reject');
    await reviewer.type('Reason', 'The fins touch the lid.');
    await reviewer.tap('Reject');
    await reviewer.sees('Rejected');

    const app = await openAs(seller, `/orders/${order.id}`);
    for (const text of ['Check rejected', 'The fins touch the lid.']) await app.sees(text);
    await expect(app.control('Resubmit the check')).toBeEnabled();
});

test('a buyer is told when someone is still paying for the last one', async ({ market, openAs }) => {
    const stage = backstage(market);
    const { buyer, listing } = await stage.partOnSale();
    const rival = await market.buyer();
    await stage.pay(rival, await stage.placeOrder(rival, listing), 'sandbox_action');
    const app = await openAs(buyer, `/checkout/${listing.id}`);
    await app.tap('Pay');
    await app.tap('Pay $125.00');
    await app.sees('Someone is still paying');
    await expect(app.control('Try again: pay $125.00')).toBeEnabled();
    expect(await stage.moneyMoved(...(await stage.ordersOf(buyer)))).toEqual([]);
});

test('a payment on the gateway’s own page is picked up again after a restart', async ({ market, openAs }) => {
    const { buyer, listing } = await backstage(market).partOnSale();
    const app = await openAs(buyer, `/checkout/${listing.id}`);
    await app.tap('Pay');
    await app.tap(/^Card with bank approval/);
    const [bank] = await Promise.all([app.page.context().waitForEvent('page'), app.tap('Pay $125.00')]);

    await app.page.goto('/');
    await app.sees('Finish on the payment page');
    await app.isAccessible();
    await bank.getByRole('button', { name: 'Approve' }).click();
    await app.sees(PAID);
});

test('leaving the payment sheet gives up its order, and the checkout makes a new one', async ({ market, openAs }) => {
    const stage = backstage(market);
    const { buyer, listing } = await stage.partOnSale();
    const app = await openAs(buyer, `/checkout/${listing.id}`);
    await app.tap('Pay');
    await app.sees('Pay with');
    const [first] = await stage.ordersOf(buyer);
    await app.page.goBack();
    await expect.poll(async () => (await stage.order(buyer, first)).status).toBe('cancelled');

    await app.tap('Pay');
    await app.tap('Pay $125.00');
    await app.sees(PAID);
    await expect(app.page).toHaveURL(/\/orders\/[\w-]+$/);
});

test('a denied camera is explained, and works once it is allowed', async ({ market, openAs }) => {
    const { seller, order } = await market.order('paid_in_escrow');
    const app = withCamera(await openAs(seller, `/orders/${order.id}/check`));
    await app.page.context().clearPermissions();
    await app.tap('Open the camera');
    await app.sees('Camera access is off');
    await app.isAccessible();

    await app.page.context().grantPermissions(['camera']);
    await app.tap('Try again');
    await app.takePhoto();
    await app.sees('Photo 2 of 9');
    await app.isAccessible();
});

test('a seller prints the label and books a pickup', async ({ market, openAs }) => {
    const { seller, order } = await market.order('check_approved');
    const app = await openAs(seller, `/orders/${order.id}`);
    const [label] = await Promise.all([app.page.context().waitForEvent('page'), app.tap('Print address label')]);
    await expect(label.getByText(order.address.line1)).toBeVisible();

    await app.tap('Book pickup');
    await app.tap(/^\w{3} \d+ \w{3}$/);
    await app.isAccessible();
    await app.tap('Book pickup');
    await app.sees(/Pickup on \w{3} \d+ \w{3}/);
    const booked = await backstage(market).order(seller, order);
    expect(booked).toMatchObject({ status: 'shipped', pickup_date: expect.any(String) });
    await app.sees(booked.tracking_number);
});
