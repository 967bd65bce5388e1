import { hoursAfter, type StoredFile, type UploadPurpose } from '@vintage-parts/contract';
import { Semaphore } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { lockAccount } from '../accounts';
import { invalid, Refusal, transact, type Context, type Tx } from '../kernel';
import { preparePhoto } from './photos';
import { storedFile, thumbnailPath } from './urls';

// Long enough for a half-filled form that is kept on a phone.
const UNATTACHED_HOURS = 30 * 24;

// A PDF is kept as it came, so it passes through memory whole.
const pdfsInMemory = new Semaphore(2);

interface Content {
    full: Buffer;
    thumbnail?: Buffer;
    fingerprint?: string | null;
}

async function readPdf(file: string): Promise<Content> {
    const full = await readFile(file);
    if (full.includes('%%EOF')) return { full };
    throw new Refusal('unsupported_file', 'This PDF is cut short. Save it again, or choose another file.');
}

async function store(
    ctx: Context,
    ownerId: string,
    purpose: UploadPurpose,
    extension: 'jpg' | 'pdf',
    { full, thumbnail, fingerprint }: Content
): Promise<StoredFile> {
    const name = randomUUID();
    const path = `${purpose}/${name.slice(0, 2)}/${name}.${extension}`;
    // The row comes first, so that a crash leaves no file that the clean-up does not know.
    await transact(ctx, async (tx) => {
        await lockAccount(tx, ownerId, 'share');
        await tx.db
            .insertInto('uploads')
            .values({
                path,
                owner_id: ownerId,
                purpose,
                fingerprint: purpose === 'listing' ? fingerprint : null,
                discard_at: hoursAfter(tx.now, UNATTACHED_HOURS)
            })
            .execute();
    });
    const small = thumbnailPath(path);
    await Promise.all([ctx.files.write(path, full), small && thumbnail && ctx.files.write(small, thumbnail)]);
    return storedFile(ctx, path);
}

/** Keeps what this file on disk holds, once its bytes show that it suits the purpose. */
export async function saveUpload(
    ctx: Context,
    ownerId: string,
    purpose: UploadPurpose,
    file: string
): Promise<StoredFile> {
    const start = await buffer(createReadStream(file, { end: 1023 }));
    if (purpose === 'document' && start.includes('%PDF-')) {
        return pdfsInMemory.runExclusive(async () => store(ctx, ownerId, purpose, 'pdf', await readPdf(file)));
    }
    const accepted = purpose === 'document' ? 'a PDF, JPEG or PNG' : 'a JPEG, PNG or WebP picture';
    return store(ctx, ownerId, purpose, 'jpg', await preparePhoto(file, start, accepted));
}

/** Keeps these files for good. Only their uploader may attach them, and only for their stated purpose. */
export async function attachUploads(tx: Tx, ownerId: string, purpose: UploadPurpose, paths: string[]): Promise<void> {
    if (!paths.length) return;
    const attached = await tx.db
        .updateTable('uploads')
        .set({ discard_at: null })
        .where('path', 'in', paths)
        .where('owner_id', '=', ownerId)
        .where('purpose', '=', purpose)
        .returning('path')
        .execute();
    const position = paths.findIndex((path) => !attached.some((row) => row.path === path));
    if (position < 0) return;
    const field = purpose === 'document' ? 'document_paths' : 'photo_paths';
    throw invalid({
        [field]: `File ${position + 1} is not one that you uploaded for this. Remove it and add it again.`
    });
}

/** Removes the files that were never attached, or whose owner has left. */
export async function removeDiscardedUploads(ctx: Context): Promise<void> {
    const { db, files, clock } = ctx;
    while (!ctx.stopping.aborted) {
        // Taking the purpose away first stops anyone attaching a file that is about to go.
        const due = db.selectFrom('uploads').select('path').where('discard_at', '<=', clock.now()).limit(100);
        const rows = await db
            .updateTable('uploads')
            .set({ purpose: null })
            .where('path', 'in', due)
            .where('discard_at', 'is not', null)
            .returning('path')
            .execute();
        if (!rows.length) return;
        const paths = rows.map(({ path }) => path);
        await Promise.all(
            paths.flatMap((path) => [path, thumbnailPath(path) ?? path]).map((path) => files.remove(path))
        );
        await db.deleteFrom('uploads').where('path', 'in', paths).execute();
    }
}
