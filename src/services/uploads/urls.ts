import type { StoredFile } from '@vintage-parts/contract';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Reader } from '../kernel';

const WINDOW_SECONDS = 600;

const signatureOf = ({ signingKey }: Reader, pathname: string, expires: string) =>
    createHmac('sha256', signingKey).update(`${pathname}\n${expires}`).digest('base64url');

/** A URL that lasts 10 to 20 minutes. It stays the same within a window, so polling does not reload pictures. */
export function signUrl(ctx: Reader, pathname: string): string {
    const expires = String((Math.floor(Date.now() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS);
    return `${pathname}?expires=${expires}&signature=${signatureOf(ctx, pathname, expires)}`;
}

export function isSigned(ctx: Reader, pathname: string, { expires, signature }: Record<string, unknown>): boolean {
    const expected = Buffer.from(signatureOf(ctx, pathname, String(expires)));
    const given = Buffer.from(String(signature));
    return given.length === expected.length && timingSafeEqual(given, expected) && Number(expires) * 1000 > Date.now();
}

export const isPublic = (path: string): boolean => path.startsWith('listing/');

export const thumbnailPath = (path: string): string | null =>
    path.endsWith('.jpg') ? path.replace(/\.jpg$/, '.thumb.jpg') : null;

/** The thumbnail of a listing photo, which is public. */
export const listingThumbnailUrl = (path: string): string => `/files/${thumbnailPath(path)}`;

/** The caller has decided that this user may see the file. */
export function storedFile(ctx: Reader, path: string): StoredFile {
    const urlOf = (file: string) => (isPublic(file) ? `/files/${file}` : signUrl(ctx, `/files/${file}`));
    const thumbnail = thumbnailPath(path);
    return { path, url: urlOf(path), thumbnail_url: thumbnail && urlOf(thumbnail) };
}

export const storedFiles = (ctx: Reader, paths: string[]): StoredFile[] => paths.map((path) => storedFile(ctx, path));
