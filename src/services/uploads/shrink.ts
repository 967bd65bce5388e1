import sharp from 'sharp';

const FULL_SIDE = 2048;

/** The exit code with which the process of `shrink-process.ts` says that the picture is at fault. */
export const UNREADABLE = 65;

sharp.cache(false);

/** The picture in this file as we keep it: an upright JPEG without metadata. */
export const shrink = (file: string): Promise<Buffer> =>
    sharp(file, { failOn: 'truncated' })
        .autoOrient()
        .resize(FULL_SIDE, FULL_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 85 })
        .toBuffer();
