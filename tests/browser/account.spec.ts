import { randomUUID } from 'node:crypto';
import { signInLink } from '../support/sign-in-link';
import { expect, test } from './fixtures';

test('Acceptance check 1: Empty app', async ({ openAs }) => {
    const app = await openAs(null);
    await app.sees(/no real money moves/);
    await app.isAccessible();
    await app.tap('Create an account');
    await app.tap('Sign up');
    await expect(app.text('Enter your name.')).toBeInViewport();
    await app.isAccessible();
    await app.type('Your name', 'Ann Rider');
    await app.choose('Country', 'United Kingdom');
    await app.type('Email', `${randomUUID()}@example.com`);
    await app.type('Password', 'a long password');
    await app.tap('Sign up');

    await app.tap('Orders');
    await app.sees('No orders yet');
    await app.tap('My listings');
    await app.sees('No listings yet');
});

test('an emailed link waits for a tap, and keeps the password of whoever is signed in', async ({ market, openAs }) => {
    const buyer = await market.buyer();
    const visitor = await openAs(null);
    await visitor.tap('Email me a sign-in link');
    await visitor.type('Email', buyer.user.email);
    await visitor.tap('Send the link');
    await visitor.sees('Check your email');
    const link = await signInLink(market, buyer.user.email);
    await visitor.page.goto(link);
    await visitor.sees('Finish signing in');

    const app = await openAs(buyer, link);
    await app.tap('Continue');
    await app.tap('Profile');
    expect(app.page.url()).not.toContain('token');
    await app.tap('Sign out');
    await app.type('Email', buyer.user.email);
    await app.type('Password', buyer.password);
    await app.control('Password').press('Enter');
    await expect(app.control('Search parts')).toBeVisible();
});

test('the profile saves changes, and asks before losing typed text', async ({ market, openAs }) => {
    const { seller } = await market.order('paid_in_escrow');
    const app = await openAs(seller, '/profile');
    await app.isAccessible();
    await app.tap(/^Name and country/);
    await app.type('Your name', 'Zoë <b>Müller</b>');
    await app.tap(/back$/);
    await app.isAccessible();
    await app.tap('Keep editing');
    await app.tap('Save details');
    await app.sees('Zoë <b>Müller</b>');

    for (const [path, text] of [
        ['/notifications', 'New'],
        ['/profile/addresses/edit', 'Save address'],
        ['/profile/payout', 'Save payout details'],
        ['/profile/ratings', 'No ratings yet']
    ]) {
        await app.page.goto(path);
        await app.sees(text);
        await app.isAccessible();
    }
});

test('a reviewer delivers a parcel, moves the clock and reads the mail on the Sandbox screen', async ({
    market,
    openAs
}) => {
    const { buyer, order } = await market.order('shipped');
    const status = async () => (await market.call(buyer, `GET /orders/${order.id}`)).status;
    const app = await openAs(await market.reviewer(), '/profile');
    await app.tap(/^Sandbox/);
    await app.sees(new RegExp(order.tracking_number));
    await app.tap('Send the event');
    await expect.poll(status).toBe('delivered');
    await app.isAccessible();
    await app.type('Hours to move forward', '48,5');
    await app.tap('Move the clock');
    await expect.poll(status).toBe('completed');
    await app.tap('Mailbox');
    await app.sees(/^To .+@/);
    await app.isAccessible();
});
