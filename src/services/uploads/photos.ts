import { LIMITS } from '@vintage-parts/contract';
import { Semaphore } from 'async-mutex';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../kernel';

const FULL_SIDE = 2048;
const THUMBNAIL_SIDE = 480;
const READABLE_FORMATS = ['jpeg', 'png', 'webp'];

sharp.cache(false);

// Decoding can need the whole picture in memory, so uploads take turns by their size in megapixels.
const BUDGET = LIMITS.filePixels / 1e6;
const megapixels = new Semaphore(BUDGET);

export interface Photo {
    full: Buffer;
    thumbnail: Buffer;
    fingerprint: string | null;
}

const unsupported = (message: string) => new Refusal('unsupported_file', message);
const DAMAGED = 'This picture is damaged or cut short. Export it again, or choose another.';

/** Refuses, from the header alone, what is not worth decoding. Returns its share of the budget. */
async function inspect(bytes: Buffer, accepted: string): Promise<number> {
    if (/^ftyp(hei[cxms]|hev[cxms]|m[is]f1)/.test(bytes.toString('latin1', 4, 12))) {
        throw unsupported('HEIC photos cannot be read. Export it as JPEG, or set the camera to "Most Compatible".');
    }
    const header = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch((error: Error) =>
            error.message.includes('unsupported image format') ? null : Promise.reject(unsupported(DAMAGED))
        );
    if (!header || !READABLE_FORMATS.includes(header.format)) throw unsupported(`This file is not ${accepted}.`);
    const size = (header.width * header.height) / 1e6;
    if (size > BUDGET) {
        throw new Refusal('too_large', `This picture has ${Math.ceil(size)} megapixels, and the limit is ${BUDGET}.`);
    }
    // A progressive picture is held whole while it is decoded, so a large one goes alone.
    return Math.min(BUDGET, Math.max(BUDGET / 4, Math.ceil(header.isProgressive ? size * 3 : size)));
}

/** Which way the brightness clearly slopes across a coarse grid. Resizing or saving again leaves it the same. */
async function fingerprintOf(picture: Sharp): Promise<string | null> {
    const grey = await picture.resize(9, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
    let bits = '';
    grey.forEach((value, i) => {
        if (i % 9 < 8) bits += value > (grey[i + 1] ?? 0) + 2 ? '1' : '0';
    });
    // Two nearly blank pictures would otherwise count as the same.
    return bits.replaceAll('0', '').length < 6 ? null : bits;
}

/** Turns a photo upright and saves it again without its metadata, with a thumbnail. */
export async function preparePhoto(bytes: Buffer, accepted: string): Promise<Photo> {
    if (!bytes.length) throw unsupported('This file is empty.');
    const weight = await inspect(bytes, accepted);
    return megapixels.runExclusive(async () => {
        const inside = { fit: 'inside', withoutEnlargement: true } as const;
        const full = await sharp(bytes, { failOn: 'truncated' })
            .autoOrient()
            .resize(FULL_SIDE, FULL_SIDE, inside)
            .flatten({ background: 'white' })
            .jpeg({ quality: 85 })
            .toBuffer()
            .catch(() => Promise.reject(unsupported(DAMAGED)));
        const thumbnail = await sharp(full)
            .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, inside)
            .jpeg({ quality: 78 })
            .toBuffer();
        return { full, thumbnail, fingerprint: await fingerprintOf(sharp(thumbnail)) };
    }, weight);
}
