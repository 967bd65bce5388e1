// Stories of sellers and reviewers that run unchanged in a browser and under the phone presets. `openAs` returns the
// app's `tap`, `type`, `choose`, `sees`, `seesNo`, `attach`, `holds`, `offers`, `seesHeading` and `restart`, with `isAccessible` where axe can run.
import { contentOf } from '@vintage-parts/contract';
import sharp from 'sharp';
import { backstage } from './order-backstage';

const file = (name, buffer, mimeType = 'image/jpeg') => ({ name, mimeType, buffer });

const picture = (width, height, noise?) => sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
const noisyJpeg = () => picture(96, 72, { type: 'gaussian', mean: 128, sigma: 60 }).jpeg().toBuffer();
export const photos = (count) =>
    Promise.all(Array.from({ length: count }, async (_, i) => file(`photo-${i + 1}.jpg`, await noisyJpeg())));

/** A small JPEG whose header claims 20,000 by 20,000 pixels. */
async function hugeCanvas() {
    const bytes = await picture(8, 8).jpeg().toBuffer();
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(20_000, frame + 5);
    bytes.writeUInt16BE(20_000, frame + 7);
    return bytes;
}

export function vettingStage(market) {
    const stage = backstage(market);
    const asReviewer = async (request) => market.call(await market.reviewer(), request);
    return {
        ...stage,
        listingsOf: async (seller) => (await market.call(seller, 'GET /me/listings')).items,
        listing: (seller, { id }) => market.call(seller, `GET /listings/${id}`),

        /** Approves whatever earlier tests left waiting. */
        async emptyQueue(queue) {
            const { items } = await asReviewer(`GET /review/${queue}?limit=100`);
            for (const item of items) await stage.decide(queue, item, 'approve');
        },

        /** New listings that wait for their first review, oldest first. */
        async submitted(...titles) {
            const { seller, listing } = await stage.partOnSale();
            const listings = [];
            for (const title of titles) {
                const { id } = await market.call(seller, 'POST /listings', { ...contentOf(listing), title });
                listings.push(await market.call(seller, `POST /listings/${id}/submit`));
            }
            return { seller, listings };
        }
    };
}

export async function fillInListing(app, typed = {}, photoCount = 1) {
    await app.attach('Add photos', await photos(photoCount));
    await app.choose('Category', 'Fuel system');
    await app.tap('Used, good');
    const fields = {
        Title: 'Zündapp KS601 fuel tank',
        Make: 'Zündapp',
        Model: 'KS601',
        'Year from': '1951',
        'Year to': '1957',
        Price: '1.234,5',
        Weight: '3 lb',
        Length: '20,5',
        Width: '150 mm',
        Height: '4 in',
        ...typed
    };
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
    await app.sees('Cover');
    for (let photo = 2; photo <= photoCount; photo++) await app.offers(`Move photo ${photo} earlier`);
}

export const SELLING_STORIES = {
    async 'Acceptance check 2: Listing blocked without approval'({ market, openAs }) {
        const app = await openAs(await market.buyer(), '/my-listings');
        await app.tap('New listing');
        await app.sees('Sellers are vetted first');
        await app.seesNo('Submit');
        await app.isAccessible?.();
        await app.tap('Apply as a seller');
        await app.sees('Your business');
    },

    async 'Acceptance check 3: Approved seller creates a listing'({ market, stage, openAs, expect }) {
        const title = `Horex Regina fuel tank ${Date.now()}`;
        const seller = await market.seller();
        await stage.emptyQueue('listings');
        let app = await openAs(seller, '/my-listings');
        await app.tap('New listing');
        await fillInListing(app, { Title: title }, 3);
        await app.sees(/You receive \$1,234\.50/);
        await app.sees('That is about 1.36 kg.');
        await app.sees('That is 20.5 × 15 × 10.2 cm.');
        await app.isAccessible?.();
        await app.tap('Submit');
        await app.offers(new RegExp(`^${title}, In review`));
        await app.isAccessible?.();
        const [listing] = await stage.listingsOf(seller);
        expect(listing).toMatchObject({ status: 'in_review', price_cents: 123450, weight_g: 1361, height_mm: 102 });
        expect(listing.photos).toHaveLength(3);

        app = await openAs(await market.reviewer(), '/review');
        await app.tap('Listings, 1 waiting');
        await app.tap(new RegExp(`^${title}`));
        await app.tap('Approve');
        await app.sees('No listings are waiting');

        app = await openAs(await market.buyer());
        await app.type('Search parts', 'horex regina tank');
        await app.sees(title);
    },

    async 'Acceptance check 4: Invalid year range'({ market, stage, openAs, expect }) {
        const seller = await market.seller();
        const app = await openAs(seller, '/my-listings/edit');
        await fillInListing(app, { 'Year from': '1975', 'Year to': '1960' });
        await app.tap('Submit');
        await app.sees('The last year cannot be before the first.');
        expect(await stage.listingsOf(seller)).toEqual([]);
        await app.type('Year from', '1955');
        await app.seesNo('The last year cannot be before the first.');
    },

    async 'a rejected applicant reads the reason, and reapplies from the last answers'({
        market,
        stage,
        openAs,
        expect
    }) {
        const applicant = await market.buyer();
        const latest = () => market.call(applicant, 'GET /me/seller-application');
        let app = await openAs(applicant, '/seller-application');
        await app.tap('Apply');
        await app.sees('Add 1 to 5 documents.');
        await app.isAccessible?.();
        await app.type('Business name', 'Müller & Söhne');
        await app.type('Specialities', 'BMW,  Bing carburettors; BMW,');
        await app.attach('Add documents', [file('register.pdf', Buffer.from('%PDF-1.4\n%%EOF'), 'application/pdf')]);
        await app.sees('register.pdf');
        await app.seesNo('Add 1 to 5 documents.');
        await app.tap('Apply');
        await app.sees('Pending');
        const first = await latest();
        expect(first.specialities).toEqual(['BMW', 'Bing carburettors']);

        app = await openAs(await market.reviewer(), `/review/applications/${first.id}`);
        await app.offers('Open Document 1 (PDF)');
        await app.tap('Reject');
        await app.sees('Why reject it?');
        await app.tap('Reject');
        await app.sees('Give a reason.');
        await app.tap('Expired');
        await app.isAccessible?.();
        await app.tap('Reject');
        await app.sees('Rejected');

        app = await openAs(applicant, '/my-listings');
        await app.tap('See why and reapply');
        await app.sees('Your document has expired. Send a current one.');
        await app.holds('Business name', 'Müller & Söhne');
        await app.tap('Apply again');
        await app.sees('Pending');
        const second = await latest();
        expect(second.document_paths).toEqual(first.document_paths);

        await stage.decide('applications', second, 'approve');
        await app.restart('/seller-application');
        await app.sees('Approved');
        await app.tap('New listing');
        await app.sees('What it fits');
    },

    async 'each unusable photo gets a message that names the cause, and the form keeps what was typed'({
        market,
        openAs
    }) {
        const app = await openAs(await market.seller(), '/my-listings/edit');
        await app.type('Title', 'Amal 276 carburettor');
        const whole = await noisyJpeg();
        await app.attach('Add photos', [
            file('cut.jpg', whole.subarray(0, whole.length / 2)),
            file('phone.heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'image/heic'),
            file('heavy.jpg', Buffer.concat([whole], 11 * 1024 * 1024)),
            file('vast.jpg', await hugeCanvas()),
            file('good.jpg', whole)
        ]);
        for (const cause of [/damaged or cut short/, /HEIC photos/, /(over|larger than) 10 MB/, /400 megapixels/])
            await app.sees(cause);
        await app.tap('Save draft');
        await app.sees('Retry or remove each photo that failed.');
        await app.holds('Title', 'Amal 276 carburettor');
        await app.isAccessible?.();

        for (const photo of [4, 3, 2, 1]) await app.tap(`Remove photo ${photo}`);
        await app.sees('Cover');
        await app.tap('Save draft');
        await app.offers(/^Amal 276 carburettor, Draft/);
    },

    async 'an unsaved listing survives a restart, photos included, until it is discarded'({ market, openAs }) {
        const app = await openAs(await market.seller(), '/my-listings/edit');
        await fillInListing(app, { Price: '12,5' }, 2);
        await app.restart('/my-listings');
        await app.tap(/^Continue your unsaved listing/);
        await app.holds('Price', '12,5');
        await app.sees('2 of 10');

        await app.tap('Discard changes');
        await app.tap('Discard');
        await app.holds('Title', '');
        await app.sees('0 of 10');
        await app.restart('/my-listings');
        await app.sees('No listings yet');
        await app.seesNo('Continue your unsaved listing');
    }
};

export const REVIEW_STORIES = {
    async 'a clean listing is approved and the next one open in two taps'({ market, stage, openAs, expect }) {
        await stage.emptyQueue('listings');
        const { seller, listings } = await stage.submitted('First in line', 'Second in line');
        const app = await openAs(await market.reviewer(), '/review?queue=listings');
        await app.offers('Listings, 2 waiting');
        await app.isAccessible?.();

        await app.tap(/^First in line/);
        await app.tap('Approve');
        await app.sees('Approved');
        await app.seesHeading('Second in line');
        await app.isAccessible?.();
        expect((await stage.listing(seller, listings[0])).status).toBe('active');
        expect((await stage.listing(seller, listings[1])).status).toBe('in_review');
    },

    async 'a stale case says so, reloads, and is decided only after another look'({ market, stage, openAs, expect }) {
        const { seller, listings } = await stage.submitted('Lucas magneto');
        const app = await openAs(await market.reviewer(), `/review/listings/${listings[0].id}`);
        await app.sees('$100.00');
        await stage.edit(seller, listings[0], { price_cents: 99900, description: 'Write to me at sam@example.com' });
        await app.tap('Approve');
        await app.sees('This case has changed');
        await app.sees('$999.00');
        await app.sees(/may hold an email address/);
        expect((await stage.listing(seller, listings[0])).status).toBe('in_review');

        await app.tap('Look at it again');
        await app.tap('Approve');
        await app.sees('Approved');
        expect(await stage.listing(seller, listings[0])).toMatchObject({ status: 'active', price_cents: 99900 });
    },

    async 'an overdue dispute says first who has the money, and what paying the seller means'({
        market,
        stage,
        openAs,
        expect
    }) {
        const { seller, order } = await market.order('disputed');
        await market.call(seller, `POST /orders/${order.id}/dispute/statements`, {
            details: 'It left here sound.',
            photo_paths: []
        });
        await stage.passHours(14 * 24 + 1);
        const app = await openAs(await market.reviewer(), `/review/disputes/${order.dispute.id}`);
        await app.sees(/^The buyer has already been refunded .* platform's own account and waits for the operator/);
        for (const part of [
            order.dispute.details,
            'It left here sound.',
            'As sold',
            'As packed',
            'Picked up',
            'Refund the buyer'
        ])
            await app.sees(part);
        await app.isAccessible?.();

        await app.tap('Pay the seller');
        await app.tap('As listed');
        await app.tap('Pay the seller');
        await app.sees('Decided for the seller');
        const { status, transfers } = await stage.order(seller, order);
        expect(status).toBe('completed');
        expect(transfers).toContainEqual(expect.objectContaining({ kind: 'payout', state: 'needs_operator' }));
    }
};
