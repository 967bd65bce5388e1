import { randomUUID } from 'node:crypto';
import { signInLink } from '../../tests/support/sign-in-link';
import {
    choose,
    control,
    device,
    foreground,
    market,
    openAs,
    sees,
    seesNo,
    startApp,
    tap,
    type,
    waitFor
} from './support/app';

const newEmail = () => `${randomUUID()}@example.com`;

async function signIn(email, password) {
    await type('Email', email);
    await type('Password', password);
    await tap('Sign in');
}

async function emailedLink(email) {
    await type('Email', email);
    await tap('Send the link');
    await sees('Check your email');
    return signInLink(market, email);
}

test('Acceptance check 1: Empty app', async () => {
    await startApp();
    await sees(/no real money moves/);
    await tap('Create an account');
    await type('Your name', 'Ann Rider');
    await choose('Country', 'Germany');
    await type('Email', newEmail());
    await type('Password', 'a long password');
    await tap('Sign up');

    await tap('Orders');
    await sees('No orders yet');
    await tap('My listings');
    await sees('No listings yet');
});

test('signing in follows the link that was opened, and lasts until the server ends the session', async () => {
    const { user, password } = await market.buyer();
    await startApp('/profile/addresses');
    await signIn(user.email, 'not the password');
    await sees(/the password is wrong/);
    await signIn(` ${user.email.toUpperCase()} `, password);
    await sees(/12 Piston Road/);

    await startApp();
    await control('Search parts');
    const [token] = device.keychain.values();
    await market.call({ token }, 'POST /auth/sign-out');
    await foreground();
    await sees(/Your session has ended/);
});

test('an emailed link signs up a new address, asks for its country, and works once', async () => {
    await startApp();
    await tap('Email me a sign-in link');
    const link = await emailedLink(newEmail());
    await startApp(link);
    await tap('Continue');
    await type('Your name', 'Kenji');
    await choose('Country', 'Japan');
    await tap('Start');
    await control('Search parts');

    await startApp(link);
    await tap('Continue');
    await sees('This link does not work');
    await tap('Back to the app');
    await control('Search parts');
});

test('a forgotten password is an emailed link and then a new password', async () => {
    const { user } = await market.buyer();
    await startApp();
    await tap('Forgot your password?');
    await startApp(await emailedLink(user.email));
    await tap('Continue');
    await tap('Profile');
    await tap('Set a password');
    await type('New password', 'the new password');
    await tap('Save password');
    await tap('Sign out');
    await signIn(user.email, 'the new password');
    await control('Search parts');
});

test('addresses are checked, added and deleted', async () => {
    await openAs(await market.buyer(), '/profile/addresses');
    await tap('Add an address');
    await type('Street and number', '1 Main Street');
    await type('Town or city', 'Austin');
    await type('ZIP code', '73301');
    await tap('Save address');
    await sees('Enter the state.');
    await type('State', 'TX');
    await tap('Save address');
    await sees('1 Main Street, Austin, TX 73301, United States');

    await tap('Delete 1 Main Street');
    await tap('Delete');
    await seesNo(/1 Main Street/);
});

test('a seller saves payout details, and sees only their last characters', async () => {
    await openAs(await market.seller(), '/profile');
    await tap('Payout details');
    await type('Account holder', 'Ann Rider');
    await type('IBAN or account number', 'DE89 3704 0044 0532 0130 01');
    await tap('Save payout details');
    await sees(/check digits/);
    await type('IBAN or account number', 'DE89 3704 0044 0532 0130 00');
    await tap('Save payout details');
    await tap('Payout details');
    await sees('Account ending in 3000');
});

test('an account is deleted only once it has no open order', async () => {
    const { buyer } = await market.order('paid_in_escrow');
    const deleteAccount = async (person) => {
        await openAs(person, '/profile');
        await tap('Delete account');
        await tap('Delete my account');
    };
    await deleteAccount(buyer);
    await sees(/open order/i);

    const idle = await market.buyer();
    await deleteAccount(idle);
    await sees('Your account has been deleted');
    await signIn(idle.user.email, idle.password);
    await sees(/the password is wrong/);
});

test('escrow reminders are scheduled on the phone, and taken back on sign-out', async () => {
    const { seller, order } = await market.order('paid_in_escrow');
    await openAs(seller, '/profile');
    await waitFor(() =>
        expect(device.scheduled[0]).toMatchObject({ data: { kind: 'escrow_deadline', order_id: order.id } })
    );
    const daysAhead = (device.scheduled[0].date - Date.now()) / 86_400_000;
    expect(daysAhead).toBeGreaterThan(1);
    expect(daysAhead).toBeLessThan(5);

    await tap('Sign out');
    await waitFor(() => expect(device.scheduled).toEqual([]));
});

test('signing out asks first when the device holds an unsaved listing', async () => {
    await openAs(await market.seller(), '/my-listings/edit');
    await type('Title', 'Half-written gearbox');
    await startApp('/profile');
    await tap('Sign out');
    await tap('Stay signed in');
    await tap('My listings');
    await sees('Half-written gearbox');

    await tap('Profile');
    await tap('Sign out');
    await tap('Discard and sign out');
    await sees('Welcome back');
});

test('a notification stays marked as new while the inbox is open, and no longer', async () => {
    const { seller } = await market.order('paid_in_escrow');
    await openAs(seller, '/notifications');
    await control(/^New\. You made a sale/);
    await waitFor(async () => expect((await market.call(seller, 'GET /notifications/summary')).unread).toBe(0));

    await market.listing(seller, { title: 'Listed since' });
    await foreground();
    await sees(/Listed since/);
    await control(/^New\. You made a sale/);

    await startApp('/notifications');
    await control(/^You made a sale/);
});
