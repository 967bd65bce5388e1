import sharp from 'sharp';
import request from 'supertest';
import { PART, randomPhoto } from '../support/market';
import { invalidField, refusal } from '../support/refusal';
import { startTestServer } from '../support/test-server';

let server, market, seller;
beforeAll(async () => {
    ({ market } = server = await startTestServer());
    seller = await market.seller();
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\n%%EOF\n');
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const download = (url) => request(server.url).get(url);
const upload = (purpose, bytes) =>
    request(server.url)
        .post(`/api/v1/uploads?purpose=${purpose}`)
        .auth(seller.token, { type: 'bearer' })
        .attach('file', bytes, 'photo.jpg');

/** A small CMYK JPEG whose header claims 10,000 by 10,000 pixels. */
async function hugePrintFile() {
    const bytes = await canvas(8, 8).toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
    const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
    for (const side of [5, 7]) bytes.writeUInt16BE(10_000, frame + side);
    return bytes;
}

// The larger one is decoded by another process.
test.each([
    [1200, 1200],
    [4000, 2048]
])('a photo %d pixels wide is stored upright, without its metadata, and with a thumbnail', async (wide, kept) => {
    const exif = { IFD0: { Artist: 'Sample Rider' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
    const sideways = await canvas(wide, wide / 2)
        .withExif(exif)
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    expect(sideways.includes('Sample Rider')).toBe(true);
    const { url, thumbnail_url } = (await upload('listing', sideways).expect(201)).body;
    for (const [file, side] of [
        [url, kept],
        [thumbnail_url, 480]
    ]) {
        const { width, height, exif, orientation } = await sharp((await download(file)).body).metadata();
        expect([width, height, exif, orientation]).toEqual([side / 2, side, undefined, undefined]);
    }
});

test.each([
    [
        'a truncated JPEG',
        async () =>
            (
                await sharp(await randomPhoto())
                    .resize(800)
                    .toBuffer()
            ).subarray(0, 4000),
        415,
        'cut short'
    ],
    ['a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'HEIC'],
    ['text named as a photo', () => Buffer.from('Parts list'), 415, 'not a JPEG, PNG or WebP'],
    ['a PDF for a photo', () => PDF, 415, 'not a JPEG, PNG or WebP'],
    ['an empty file', () => Buffer.alloc(0), 415, 'empty'],
    ['an 11 MB file', () => Buffer.alloc(11 * 1024 * 1024), 413, '10 MB'],
    ['a huge canvas', () => canvas(11_000, 10_000).png().toBuffer(), 413, '110 megapixels'],
    ['a ribbon', () => canvas(1_000_000, 1).png().toBuffer(), 413, '1000000 pixels long'],
    ['a progressive print file that would be held whole', hugePrintFile, 413, 'ordinary JPEG'],
    [
        'a large PNG that is cut short',
        async () => (await canvas(3000, 2000).png().toBuffer()).subarray(0, 9000),
        415,
        'cut short'
    ]
])('%s is refused with its cause', async (_name, bytes, status, cause) => {
    expect(await upload('listing', await bytes())).toMatchObject({
        status,
        body: { error: { message: expect.stringContaining(cause) } }
    });
});

test('a document may be a whole PDF of up to 10 MB', async () => {
    const { body } = await upload('document', Buffer.concat([PDF], 10 * 1024 * 1024)).expect(201);
    await download(body.url).expect('Content-Type', 'application/pdf');
    expect(await upload('document', PDF.subarray(0, 20))).toMatchObject(refusal(415, 'unsupported_file'));
});

test.each(['document', 'check', 'dispute'])(
    'a %s file opens only by its own signed URL, for a short while',
    async (purpose) => {
        const { url } = (await upload(purpose, await randomPhoto())).body;
        const [path] = url.split('?');
        const [, othersSignature] = (await upload(purpose, await randomPhoto())).body.url.split('?');
        const replies = await Promise.all(
            [url, path, `${path}?${othersSignature}`, url.replace('expires=', 'expires=9')].map(download)
        );
        expect(replies.map(({ status }) => status)).toEqual([200, 403, 403, 403]);
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 21 * 60_000);
        await download(url).expect(403);
    }
);

test('a file is attached only by its uploader, for its stated purpose', async () => {
    for (const path of [
        await market.upload(await market.buyer(), 'listing'),
        await market.upload(seller, 'document'),
        'listing/none.jpg'
    ]) {
        expect(await market.attempt(seller, 'POST /listings', { photo_paths: [path] })).toMatchObject(
            invalidField('photo_paths')
        );
    }
});

test('a file that was never attached is removed after 30 days', async () => {
    const [kept, unused] = [
        (await upload('listing', await randomPhoto())).body,
        (await upload('listing', await randomPhoto())).body
    ];
    await market.call(seller, 'POST /listings', { ...PART, photo_paths: [kept.path] });
    await market.advance(29 * 24);
    await download(unused.url).expect(200);
    await market.advance(2 * 24);
    const replies = await Promise.all([kept.url, unused.url, unused.thumbnail_url].map(download));
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 404]);
    expect(await market.attempt(seller, 'POST /listings', { photo_paths: [unused.path] })).toMatchObject(
        invalidField('photo_paths')
    );
});
