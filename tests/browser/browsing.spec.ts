import { expect, test } from './fixtures';

/** Drags a photo sideways by this share of its width, and lets go at this speed in points a second. */
async function dragPhoto(app, number, share, speed = 0) {
    const { x, y, width } = await app.control(`Enlarge photo ${number}`).boundingBox();
    const from = x + width * (0.5 - share / 2);
    // The events carry their own times, so that the speed does not depend on how busy the machine is.
    const input = await app.page.context().newCDPSession(app.page);
    let timestamp = Date.now() / 1000;
    const send = (type, moved, after) =>
        input.send('Input.dispatchMouseEvent', {
            type,
            x: from + moved,
            y: y + 100,
            button: 'left',
            clickCount: 1,
            timestamp: (timestamp += after)
        });
    const [distance, steps] = [share * width, 10];
    await send('mousePressed', 0, 0);
    for (let step = 1; step <= steps; step++)
        await send('mouseMoved', (distance * step) / steps, speed ? Math.abs(distance) / steps / speed : 0.1);
    await send('mouseReleased', distance, 0.001);
}

test('Acceptance check 12: Offline browsing', async ({ market, openAs }) => {
    const title = 'Panther Model 100 kickstart lever';
    await market.listing(await market.seller(), { title });
    const app = await openAs(await market.buyer());
    await app.sees(title);
    await app.page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));

    await app.page.context().setOffline(true);
    await app.sees(/You are offline/);
    await app.type('Search parts', 'pantehr lever');
    await app.sees('Showing results for “panther lever”');
    await app.tap(new RegExp(title));
    await expect(app.control('Buy')).toBeDisabled();
    await app.sees('You cannot buy while you are offline.');
    // The way back is drawn in the icon font, and so needs no download.
    await expect(app.control('Go back')).toHaveText(/\S/);
    await app.isAccessible();

    await app.page.context().setOffline(false);
    await expect(app.control('Buy')).toBeEnabled();
    await app.sees('Vetted seller');
});

test('a buyer searches, filters, looks through the photos and comes back to the same search', async ({
    market,
    openAs
}) => {
    const seller = await market.seller();
    const rudge = { make: 'Rudge', model: 'Ulster', year_from: 1929, year_to: 1939 };
    await market.listing(seller, { ...rudge, title: 'Rudge carburettor', price_cents: 9000, currency: 'JPY' }, 3);
    await market.listing(seller, { ...rudge, title: 'Rudge magneto', price_cents: 8000 });
    const app = await openAs(await market.buyer());

    await app.control('Search parts').pressSequentially('rudge carbu');
    await app.seesNo('Rudge magneto');
    await app.sees('¥9,000');
    await expect(app.control('Search parts')).toBeFocused();
    await app.tap('Clear the search');

    await app.tap('Filter and sort');
    await app.type('Make', 'rud');
    await app.tap('Rudge');
    await app.tap('Lowest price');
    await app.isAccessible();
    await app.tap('Show results');
    const top = async (title) => (await app.text(title).boundingBox()).y;
    await expect.poll(async () => (await top('Rudge magneto')) - (await top('Rudge carburettor'))).toBeGreaterThan(0);
    await app.isAccessible();

    await app.tap(/^Rudge carburettor/);
    await app.tap('Show photo 2');
    await app.sees('2 / 3');
    await dragPhoto(app, 2, -0.8);
    await app.sees('3 / 3');
    await app.isAccessible();
    await app.tap('Enlarge photo 3');
    await app.sees('Photo 3 of 3');
    await app.tap('Close');

    await app.page.reload();
    await app.tap(/back$/);
    await app.tap('Remove filter: Rudge');
    await app.sees('Filters · 1');
});

test('a thumbnail answers a tap that comes before the page has been measured', async ({ market, openAs }) => {
    const listing = await market.listing(await market.seller(), {}, 3);
    const app = await openAs(await market.buyer());
    // As on a slow device, sizes are reported late.
    await app.page.addInitScript(() => {
        const Observer = window.ResizeObserver;
        window.ResizeObserver = function (report) {
            return new Observer((...changes) => setTimeout(report, 2000, ...changes));
        };
    });
    await app.page.goto(`${market.url}/listings/${listing.id}`);
    await app.tap('Show photo 2');
    await app.sees('2 / 3');
});

test('a slow drag past half a photo turns it, and so does a flick, by one however hard', async ({ market, openAs }) => {
    const listing = await market.listing(await market.seller(), {}, 5);
    const app = await openAs(await market.buyer(), `/listings/${listing.id}`);
    await app.sees('Vetted seller');
    const drags = [
        { share: -0.7, speed: 0, lands: 2 },
        { share: -0.2, speed: 600, lands: 3 },
        { share: -0.8, speed: 5000, lands: 4 },
        { share: 0.7, speed: 0, lands: 3 },
        { share: 0.2, speed: 5000, lands: 2 }
    ];
    for (const [index, { share, speed, lands }] of drags.entries()) {
        await dragPhoto(app, drags[index - 1]?.lands ?? 1, share, speed);
        await app.sees(`${lands} / 5`);
    }
    await app.seesNo(/^Photo \d of 5$/);
});

test('the whole screen follows a change of theme that comes while a part of it is loading', async ({
    market,
    openAs
}) => {
    const app = await openAs(await market.buyer(), '/profile');
    await app.sees('Contact support');
    // Opens another screen after the system has switched, and before the page is told.
    await app.page.evaluate(() => {
        const dark = () => matchMedia('(prefers-color-scheme: dark)').matches;
        const orders = document.querySelector<HTMLElement>('[aria-label="Orders"]');
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => (dark() ? orders.click() : port2.postMessage(null));
        port2.postMessage(null);
    });
    await app.page.emulateMedia({ colorScheme: 'dark' });
    await expect(app.text('No orders yet')).toHaveCSS('color', 'rgb(245, 240, 234)');
    await app.tap('Profile');
    await expect(app.text('Contact support')).toHaveCSS('color', 'rgb(245, 240, 234)');
});
