import { LIMITS } from '@vintage-parts/contract';
import { Semaphore } from 'async-mutex';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { packagePath } from '../../config/paths';
import { Refusal } from '../kernel';
import { shrink, UNREADABLE } from './shrink';

const THUMBNAIL_SIDE = 480;
const READABLE_FORMATS = ['jpeg', 'png', 'webp'];

// These two bound the memory that decoding takes: it holds a band of whole rows, or all of a progressive picture.
const LONGEST_SIDE = 30_000;
const MOST_BYTES_HELD = 600e6;

// The allocator keeps much of what decoding takes, so all but a small JPEG get a process, whose end gives it back.
const MOST_PIXELS_HERE = 1e6;
const MOST_PROCESSES = 4;
const SHRINK_PROCESS = packagePath('dist', 'server', 'shrink-process.mjs');

const here = new Semaphore(2);
const elsewhere = new Semaphore(MOST_PROCESSES);

export interface Photo {
    full: Buffer;
    thumbnail: Buffer;
    fingerprint: string | null;
}

const unsupported = (message: string) => new Refusal('unsupported_file', message);
const damaged = () => unsupported('This picture is damaged or cut short. Export it again, or choose another.');

/** Why the picture is too large to decode, if it is. */
function sizeFault({ width, height, channels, depth, format, isProgressive }: Metadata): string | false {
    const [pixels, longest] = [width * height, Math.max(width, height)];
    if (pixels > LIMITS.filePixels) {
        return `This picture has ${Math.ceil(pixels / 1e6)} megapixels, and the limit is ${LIMITS.filePixels / 1e6}.`;
    }
    if (longest > LONGEST_SIDE) return `This picture is ${longest} pixels long, and the limit is ${LONGEST_SIDE}.`;
    const held = isProgressive ? pixels * channels * (format === 'jpeg' || depth === 'ushort' ? 2 : 1) : 0;
    return held > MOST_BYTES_HELD && 'This picture is too large to read. Export it as an ordinary JPEG, or smaller.';
}

/** Refuses, from the header alone, what is not worth decoding. `start` holds the file's first bytes. */
async function readHeader(file: string, start: Buffer, accepted: string): Promise<Metadata> {
    if (!start.length) throw unsupported('This file is empty.');
    if (/^ftyp(hei[cxms]|hev[cxms]|m[is]f1)/.test(start.toString('latin1', 4, 12))) {
        throw unsupported('HEIC photos cannot be read. Export it as JPEG, or set the camera to "Most Compatible".');
    }
    const header = await sharp(file, { limitInputPixels: false })
        .metadata()
        .catch((error: Error) =>
            error.message.includes('unsupported image format') ? null : Promise.reject(damaged())
        );
    if (!header || !READABLE_FORMATS.includes(header.format)) throw unsupported(`This file is not ${accepted}.`);
    const fault = sizeFault(header);
    if (fault) throw new Refusal('too_large', fault);
    return header;
}

/** A camera's JPEG is scaled as it is read, so it needs little memory at any size. */
const isPlainJpeg = ({ format, isProgressive }: Metadata) => format === 'jpeg' && !isProgressive;

const shrinkHere = (file: string): Promise<Buffer> =>
    here.runExclusive(() => shrink(file).catch(() => Promise.reject(damaged())));

async function shrinkElsewhere(file: string, header: Metadata): Promise<Buffer> {
    // Any other picture may need all the memory that there is to spare, so it goes alone.
    const share = isPlainJpeg(header) ? 1 : MOST_PROCESSES;
    const options = { encoding: 'buffer', maxBuffer: 2 * LIMITS.fileBytes, timeout: 60_000 } as const;
    const run = () => promisify(execFile)(process.execPath, [SHRINK_PROCESS, file], options);
    const { stdout } = await elsewhere
        .runExclusive(run, share)
        .catch((error) => Promise.reject(error.code === UNREADABLE ? damaged() : error));
    return stdout;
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
export async function preparePhoto(file: string, start: Buffer, accepted: string): Promise<Photo> {
    const header = await readHeader(file, start, accepted);
    const small = isPlainJpeg(header) && header.width * header.height <= MOST_PIXELS_HERE;
    const full = await (small ? shrinkHere(file) : shrinkElsewhere(file, header));
    const thumbnail = await sharp(full)
        .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 78 })
        .toBuffer();
    return { full, thumbnail, fingerprint: await fingerprintOf(sharp(thumbnail)) };
}
