import { CATEGORY_LABELS, CONDITION_LABELS, codesOf, listingErrors } from '@vintage-parts/contract';
import sharp from 'sharp';
import { drawPicture, drawProp, SAMPLE_SELLERS, sampleListings } from '../../src/sandbox/catalogue';

const listings = sampleListings();
const contents = listings.map(({ content }) => content);
const pictures = listings.flatMap((listing) => listing.pictures);
const distinct = (values) => [...new Set(values)];
const titlesOf = (wanted) => contents.filter(wanted).map(({ title }) => title);

describe('the sample listings', () => {
    it('are about 200 different parts, the same on every run', () => {
        expect(listings.length).toBeGreaterThan(185);
        expect(distinct(contents.map(({ title }) => title))).toHaveLength(listings.length);
        expect(sampleListings()).toEqual(listings);
    });

    it("can all be submitted and shipped, in their seller's currency, and say that they are samples", () => {
        for (const { seller, content } of listings) {
            const { currency } = SAMPLE_SELLERS.find(({ key }) => key === seller);
            const rules = { currentYear: 2000, currencies: [currency] };
            expect(listingErrors({ ...content, photo_paths: ['photo.jpg'] }, rules)).toEqual({});
            expect(content.weight_g).toBeLessThan(20_000);
            expect(Math.max(content.length_mm, content.width_mm, content.height_mm)).toBeLessThan(1200);
            expect(content.description).toMatch(/sample listing with a made-up part number and a drawn picture\.$/);
        }
    });

    it('cover every category and condition, and often fit other models', () => {
        expect(distinct(contents.map(({ category }) => category)).sort()).toEqual(codesOf(CATEGORY_LABELS).sort());
        expect(distinct(contents.map(({ condition }) => condition)).sort()).toEqual(codesOf(CONDITION_LABELS).sort());
        expect(titlesOf(({ also_fits }) => also_fits.length).length).toBeGreaterThan(listings.length / 4);
    });

    it('offer no part that the motorcycle never had', () => {
        expect(titlesOf(({ title }) => /^(BMW|Zündapp|MV Agusta).*(sprocket|clutch plate)/.test(title))).toEqual([]);
        expect(titlesOf(({ title, year_from }) => title.includes('brake disc') && year_from < 1969)).toEqual([]);
        expect(titlesOf(({ title }) => /Four.*(magneto|barrel|saddle)/.test(title))).toEqual([]);
    });

    it('mix sellers and kinds of part on every screenful', () => {
        for (let first = 0; first + 8 <= listings.length; first++) {
            const screenful = listings.slice(first, first + 8);
            expect(distinct(screenful.map(({ seller }) => seller)).length).toBeGreaterThanOrEqual(4);
            expect(distinct(screenful.map((listing) => listing.pictures[0].kind)).length).toBeGreaterThanOrEqual(5);
        }
    });

    it('end with the part whose checkout comes to round figures', () => {
        expect(listings.at(-1)).toMatchObject({
            seller: 'american',
            content: {
                price_cents: 10_000,
                currency: 'USD',
                quantity: 5,
                weight_g: 1000,
                length_mm: 200,
                width_mm: 150,
                height_mm: 100
            }
        });
    });
});

describe('the sample pictures', () => {
    it('are few enough for a quick first start, and no two sellers share one', () => {
        const uploads = listings.flatMap((one) => one.pictures.map((picture) => JSON.stringify([one.seller, picture])));
        expect(distinct(uploads).length).toBeLessThanOrEqual(260);
        expect(distinct(pictures.map((picture) => JSON.stringify(picture)))).toHaveLength(distinct(uploads).length);
    });

    it('show every kind of part and every prop as a JPEG of its own', async () => {
        const kinds = distinct(pictures.map(({ kind }) => kind));
        const images = await Promise.all([
            ...kinds.map((kind) => drawPicture({ studio: 'british', kind, view: 'whole' })),
            ...['document', 'padding', 'sealed_box', 'crushed_box'].map(drawProp)
        ]);
        for (const image of images) {
            expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 960, height: 720 });
        }
        expect(distinct(images.map((image) => image.toString('base64')))).toHaveLength(images.length);
    }, 30_000);
});
