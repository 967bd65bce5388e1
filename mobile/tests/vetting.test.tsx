import { act } from '@testing-library/react-native';
import {
    fillInListing,
    photos,
    REVIEW_STORIES,
    SELLING_STORIES,
    vettingStage
} from '../../tests/support/vetting-stories';
import { connection } from '../src/services/connection';
import {
    choose,
    control,
    device,
    deviceFile,
    foreground,
    market,
    network,
    openAs,
    screen,
    sees,
    seesNo,
    startApp,
    tap,
    type,
    waitFor
} from './support/app';

const stage = vettingStage(market);

const app = {
    ...{ tap, type, choose, sees, seesNo, offers: control, restart: startApp },
    holds: (label, text) => waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text)),
    seesHeading: (name) => screen.findByRole('heading', { name }),
    attach(label, files) {
        device.picked.push(...files.map(({ buffer, name, mimeType }) => deviceFile(buffer, name, mimeType)));
        return tap(label);
    }
};

const tell = (story) =>
    story({ market, stage, expect, openAs: (person, path) => openAs(person, path).then(() => app) });

const failing = (pattern) => (url, send) =>
    pattern.test(url)
        ? Response.json({ error: { code: 'unavailable', message: 'Try again soon.' } }, { status: 503 })
        : send();

describe('selling', () => {
    test.each(Object.entries(SELLING_STORIES))('%s', (_name, story) => tell(story));

    test('a failed photo and a failed submit are retried, and make one listing', async () => {
        const seller = await market.seller();
        await openAs(seller, '/my-listings/edit');
        await fillInListing(app);
        network.intercept = failing(/uploads/);
        await app.attach('Add photos', await photos(1));
        await sees('photo-1.jpg was not uploaded');
        network.intercept = failing(/submit$/);
        await tap('Retry photo 2');
        await control('Move photo 2 earlier');
        await tap('Submit');
        await sees('Try again soon.');
        const [draft] = await stage.listingsOf(seller);

        network.intercept = undefined;
        await tap('Move photo 2 earlier');
        await tap('Try again');
        await sees('Sent for review');
        expect(await stage.listingsOf(seller)).toMatchObject([
            { status: 'in_review', photo_paths: draft.photo_paths.reverse() }
        ]);
        await seesNo(/nsaved/);
    });

    test('an ambiguous price, a half-filled motorcycle and an unshippable parcel are each explained', async () => {
        const seller = await market.seller();
        await openAs(seller, '/my-listings/edit');
        await fillInListing(app, { Price: '1,234', Weight: '900' });
        await sees('Too large or heavy to ship');
        await tap('Add another motorcycle');
        await type('Also fits 1: Make', 'BMW');
        await tap('Submit');
        await sees(/could mean 1234 or 1.234/);
        await sees('Enter the model.');

        await type('Price', '1234');
        for (const [label, text] of Object.entries({ Model: 'R51', 'Year from': '1938', 'Year to': '1940' }))
            await type(`Also fits 1: ${label}`, text);
        await tap('Submit');
        await sees('This parcel cannot be shipped');
        await tap('Continue anyway');
        await sees('Sent for review');
        const [{ also_fits }] = await stage.listingsOf(seller);
        expect(also_fits).toEqual([{ make: 'BMW', model: 'R51', year_from: 1938, year_to: 1940 }]);
    });

    test('an editor left open during a sale does not bring the stock back, and Restock does', async () => {
        const { seller, buyer, listing } = await stage.partOnSale();
        await openAs(seller, `/my-listings/edit/${listing.id}`);
        await type('Description', 'Now with its cap.');
        await sees(/A reviewer will read the new text/);
        await stage.pay(buyer, await stage.placeOrder(buyer, listing), 'sandbox_ok');
        await foreground();
        await sees('Sold out');
        await tap('Save changes');
        await sees('Changes saved');
        expect(await stage.listing(seller, listing)).toMatchObject({
            status: 'sold_out',
            quantity: 0,
            description: 'Now with its cap.'
        });

        await tap(/^Actions for/);
        await tap(/^Restock/);
        await type('Quantity', '0');
        await tap('Restock');
        await sees('Enter 1 to 99.');
        await type('Quantity', '4');
        await tap('Restock');
        await control(/, Active, .* 4 in stock/);
    });

    test('a new price for a paused listing asks first, and the reviewer sees what changed', async () => {
        const { seller, listing } = await stage.partOnSale();
        await openAs(seller, '/my-listings');
        await tap(/^Actions for/);
        await tap(/^Pause, /);
        await tap(/, Paused, /);
        await type('Price', '80');
        await tap('Save changes');
        await sees(/\(price\) sends this listing back to review.* goes back on sale and is no longer paused/);
        await tap('Keep editing');
        expect((await stage.listing(seller, listing)).status).toBe('paused');
        await tap('Save changes');
        await tap('Save and send to review');
        await control(/, In review, \$80.00/);

        await openAs(await market.reviewer(), `/review/listings/${listing.id}`);
        for (const text of ['Changed since approval', '$100.00', '$80.00']) await sees(text);
    });

    test('a listing is resumed, duplicated, filtered and deleted from its menu', async () => {
        const { seller, listing } = await stage.partOnSale({ title: 'Smiths speedometer' });
        await market.call(seller, `POST /listings/${listing.id}/pause`);
        await openAs(seller, '/my-listings');
        await tap(/^Actions for/);
        await tap(/^Resume/);
        await control(/, Active, /);
        await tap(/^Actions for/);
        await tap(/^Duplicate/);
        await type('Title', 'Smiths rev counter');
        await tap('Save draft');
        await sees('Draft saved');

        await tap('Draft');
        await sees('Smiths rev counter');
        await seesNo('Smiths speedometer');
        await tap('Actions for Smiths rev counter');
        await tap('Delete');
        await tap('Delete listing');
        await sees('Nothing under “Draft”');
        expect(await stage.listingsOf(seller)).toMatchObject([{ id: listing.id, status: 'active' }]);
    });

    test('Submit is disabled offline, with a notice', async () => {
        await openAs(await market.seller(), '/my-listings/edit');
        network.connected = false;
        await act(async () => connection.report(false));
        await sees(/You cannot save or submit while offline/);
        expect(await control('Submit')).toBeDisabled();
    });
});

describe('reviewing', () => {
    test.each(Object.entries(REVIEW_STORIES))('%s', (_name, story) => tell(story));

    test('the console opens on the most urgent queue that has work', async () => {
        await market.order('disputed');
        await openAs(await market.reviewer(), '/review');
        await waitFor(() => expect(screen.getByLabelText(/^Disputes, /)).toBeSelected());
    });

    test('a case that is withdrawn while open says so, and offers the next', async () => {
        await stage.emptyQueue('listings');
        const { seller, listings } = await stage.submitted('Soon deleted', 'Still waiting');
        await openAs(await market.reviewer(), `/review/listings/${listings[0].id}`);
        await sees('Soon deleted');
        await market.call(seller, `DELETE /listings/${listings[0].id}`);
        await tap('Approve');
        await sees(/decided or withdrawn while you had it open/);
        await tap('Open the next case');
        await app.seesHeading('Still waiting');
    });

    test('a reason drafted for one side of a dispute is not sent with the other', async () => {
        const { buyer, order } = await market.order('disputed');
        await openAs(await market.reviewer(), `/review/disputes/${order.dispute.id}`);
        await tap('Pay the seller');
        await tap('As listed');
        await tap('Close');
        await tap('Refund the buyer');
        await tap('Arrived damaged');
        await tap('Refund the buyer');
        await sees('Decided for the buyer');
        const { status, dispute } = await stage.order(buyer, order);
        expect(status).toBe('refunded');
        expect(dispute.resolution_note).toMatch(/^The photos show damage[^.]*\.$/);
    });

    test('a listing is taken down from its page, its seller revoked from the log, and the seller reads why', async () => {
        const { seller, listing } = await stage.partOnSale({ title: 'Suspect Vincent badge' });
        await openAs(await market.reviewer(), `/listings/${listing.id}`);
        await tap('Take down this listing');
        await tap('Not allowed');
        await tap('Take down');
        await sees('Listing taken down');

        await startApp('/review/decisions');
        await tap(/^Listing taken down, Suspect Vincent badge/);
        await sees('This case is closed.');
        await tap('Revoke this seller');
        await tap('Counterfeits');
        await tap('Revoke seller');
        await sees('You sold reproduction parts as original.');
        await seesNo('Revoke this seller');

        await openAs(seller, `/my-listings/edit/${listing.id}`);
        await sees(/^This item cannot be sold here\./);
        await sees('You are not approved to sell');
        expect(await control('Submit')).toBeDisabled();
    });
});
