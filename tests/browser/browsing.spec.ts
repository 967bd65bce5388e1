import { expect, test } from './fixtures';

test('Acceptance 12: Offline browsing', async ({ market, openAs }) => {
    const title = 'Panther Model 100 kickstart lever';
    await market.listing(await market.seller(), { title });
    const app = await openAs(await market.buyer());
    await app.sees(title);

    await app.page.context().setOffline(true);
    await app.sees(/You are offline/);
    await app.type('Search parts', 'pantehr lever');
    await app.sees('Showing results for “panther lever”');
    await app.tap(new RegExp(title));
    await expect(app.control('Buy')).toBeDisabled();
    await app.sees('You cannot buy while you are offline.');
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
    const photo = await app.control('Enlarge photo 2').boundingBox();
    // On a busy machine a scripted drag sometimes does not turn the page, so it is repeated.
    await expect(async () => {
        await app.page.mouse.move(photo.x + photo.width - 20, photo.y + 100);
        await app.page.mouse.down();
        await app.page.mouse.move(photo.x + 20, photo.y + 100, { steps: 30 });
        await app.page.mouse.up();
        await expect(app.text('3 / 3')).toBeVisible({ timeout: 4000 });
    }).toPass({ timeout: 30_000 });
    await app.isAccessible();
    await app.tap('Enlarge photo 3');
    await app.sees('Photo 3 of 3');
    await app.tap('Close');

    await app.page.reload();
    await app.tap(/back$/);
    await app.tap('Remove filter: Rudge');
    await app.sees('Filters · 1');
});
