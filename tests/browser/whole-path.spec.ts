import sharp from 'sharp';
import { backstage } from '../support/order-backstage';
import { fillInCheck, PAID } from '../support/order-stories';
import { withCamera } from './camera';
import { expect, test } from './fixtures';

const TITLE = 'Scott Flying Squirrel radiator';
const BUSINESS = 'Saltaire Two-Strokes';

async function photo(background) {
    const buffer = await sharp({ create: { width: 320, height: 240, channels: 3, background } })
        .jpeg()
        .toBuffer();
    return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function fill(app, fields) {
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
}

async function signUp(app, name) {
    await app.tap('Create an account');
    await fill(app, {
        'Your name': name,
        Email: `${crypto.randomUUID()}@example.com`,
        Password: 'a long enough password'
    });
    await app.choose('Country', 'United States');
    await app.tap('Sign up');
    await expect(app.control('Search parts')).toBeVisible();
}

async function approve(reviewer, queue, title) {
    await reviewer.page.goto('/review');
    await reviewer.tap(new RegExp(`^${queue}, `));
    await reviewer.tap(new RegExp(`^${title}, `));
    await Promise.all([
        reviewer.page.waitForResponse((reply) => reply.url().endsWith('/approve') && reply.ok()),
        reviewer.tap('Approve')
    ]);
}

const uploadsDone = (app) => expect(app.control(/^Uploading /)).toBeHidden();

test('the whole path, from signing up to the seller being paid', async ({ market, openAs }) => {
    test.slow();
    const reviewer = await openAs(await market.reviewer());
    const seller = withCamera(await openAs(null));
    const buyer = await openAs(null);

    await test.step('a seller signs up, applies and is approved', async () => {
        await signUp(seller, 'Sample Seller');
        await seller.tap('My listings');
        await seller.tap('New listing');
        await seller.tap('Apply as a seller');
        await fill(seller, { 'Business name': BUSINESS, Specialities: 'Scott' });
        await seller.attach('Add documents', [await photo('white')]);
        await seller.sees('1 of 5');
        await uploadsDone(seller);
        await seller.tap('Apply');
        await seller.sees('Pending');
        await approve(reviewer, 'Applications', BUSINESS);
    });

    await test.step('a part is listed with photos and approved', async () => {
        await seller.page.reload();
        await seller.sees('Approved');
        await seller.tap('New listing');
        await seller.attach('Add photos', await Promise.all(['navy', 'olive'].map(photo)));
        await seller.choose('Category', 'Engine');
        await seller.tap('Used, good');
        await fill(seller, {
            Title: TITLE,
            Make: 'Scott',
            Model: 'Flying Squirrel',
            'Year from': '1929',
            'Year to': '1939'
        });
        await fill(seller, { Price: '100', Weight: '1', Length: '20', Width: '15', Height: '10' });
        await uploadsDone(seller);
        await seller.tap('Submit');
        await expect(seller.control(new RegExp(`^${TITLE}, In review`))).toBeVisible();
        await approve(reviewer, 'Listings', TITLE);
    });

    await test.step('a buyer finds it and pays into escrow', async () => {
        await signUp(buyer, 'Sample Buyer');
        await buyer.type('Search parts', 'squirrel radiator 1935');
        await buyer.tap(new RegExp(`^${TITLE}, `));
        await buyer.tap('Buy');
        await fill(buyer, {
            'Street and number': '1 Sample Street',
            'Town or city': 'Dayton',
            State: 'OH',
            'ZIP code': '45402'
        });
        await buyer.tap('Save address');
        await buyer.tap('Pay');
        await buyer.tap('Pay $125.00');
        await buyer.sees(PAID);
    });
    const order = { id: buyer.page.url().split('/').at(-1) };

    await test.step('the seller passes the check and ships', async () => {
        await seller.tap('Orders');
        await seller.tap('Selling (1)');
        await seller.tap(new RegExp(`^${TITLE}, ${PAID}`));
        await seller.tap('Add payout details, Tell us where to send your $100.00 when it is released.');
        await fill(seller, { 'Account holder': BUSINESS, 'IBAN or account number': 'DE89 3704 0044 0532 0130 00' });
        await seller.tap(/^Save /);
        await seller.tap('Start pre-shipment check');
        await seller.sees('Pack it this way');
        const points = await seller.page
            .getByRole('checkbox')
            .evaluateAll((boxes) => boxes.map((box) => ({ label: box.ariaLabel })));
        await fillInCheck(seller, points);
        await seller.tap('Submit check');
        await seller.sees('Check in review');
        await approve(reviewer, 'Checks', TITLE);

        await seller.page.reload();
        await seller.tap('Enter tracking');
        await seller.type('Tracking number', 'SCOTT1935');
        await seller.tap('Mark as shipped');
        await seller.sees('SCOTT1935');
    });

    await test.step('it is delivered, the buyer confirms, and the seller is paid', async () => {
        await reviewer.page.goto('/sandbox');
        await reviewer.choose('Parcel', `${TITLE} · SCOTT1935`);
        await reviewer.tap('Delivered');
        await Promise.all([reviewer.page.waitForResponse('**/sandbox/tracking'), reviewer.tap('Send the event')]);

        await buyer.page.reload();
        await buyer.sees(/^Inspect the part and confirm/);
        await buyer.tap('Confirm received');
        await buyer.tap('Release the money');
        await buyer.sees('Completed');

        await expect.poll(() => backstage(market).moneyMoved(order)).toEqual(['charge 12500', 'payout 10000']);
        await seller.page.reload();
        await seller.sees('Payout of $100.00 to you');
        await seller.sees('Sent');
    });
});
