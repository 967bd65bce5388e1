import { REVIEW_STORIES, SELLING_STORIES, vettingStage } from '../support/vetting-stories';
import { expect, test } from './fixtures';

const withSteps = (app) =>
    Object.assign(app, {
        offers: (label) => expect(app.control(label)).toBeVisible(),
        holds: (label, text) => expect(app.control(label)).toHaveValue(text),
        seesHeading: (name) => expect(app.page.getByRole('heading', { name })).toBeVisible(),
        restart: (path) => app.page.goto(path)
    });

for (const [name, story] of Object.entries({ ...SELLING_STORIES, ...REVIEW_STORIES })) {
    test(name, ({ market, openAs }) =>
        story({
            market,
            expect,
            stage: vettingStage(market),
            openAs: async (person, path) => withSteps(await openAs(person, path))
        })
    );
}

test('in a wide window the case opens beside its queue, and a double click decides only one', async ({
    market,
    openAs
}) => {
    const stage = vettingStage(market);
    await stage.emptyQueue('listings');
    const { seller, listings } = await stage.submitted('Left alone', 'Clicked twice', 'Next after it');
    const app = withSteps(await openAs(await market.reviewer(), '/review?queue=listings'));
    await app.page.setViewportSize({ width: 1280, height: 800 });
    await app.seesHeading('Left alone');
    await app.tap(/^Clicked twice/);
    await app.seesHeading('Clicked twice');
    await app.control('Approve').click({ clickCount: 2, delay: 80 });

    await app.seesHeading('Next after it');
    await app.offers('Listings, 2 waiting');
    await app.isAccessible();
    const statuses = await Promise.all(listings.map(async (listing) => (await stage.listing(seller, listing)).status));
    expect(statuses).toEqual(['in_review', 'active', 'in_review']);
});

test('a check, a take-down, the log and a listing’s menu are accessible', async ({ market, openAs }) => {
    const { seller, order } = await market.order('check_submitted');
    const app = await openAs(await market.reviewer(), `/review/checks/${order.check.id}`);
    for (const part of ['As packed', 'As sold', /left to ship$/]) await app.sees(part);
    await app.isAccessible();
    await app.page.goto(`/listings/${order.listing_id}/take-down`);
    await app.sees('Wrong fitment');
    await app.isAccessible();
    await app.page.goto('/review/decisions');
    await app.sees('Listing approved');
    await app.isAccessible();

    const own = await openAs(seller, '/my-listings');
    await own.tap(/^Actions for/);
    await own.sees('Duplicate');
    await own.isAccessible();
});
