import { LIMITS } from '@vintage-parts/contract';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { invalid, Refusal } from '../services/kernel';

const tooLarge = () => new Refusal('too_large', `This file is larger than ${LIMITS.fileBytes / 1024 / 1024} MB.`);

// The parser refuses a file that reaches its limit, and ours may be exactly that size.
const parse = multer({ limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 10, fieldSize: 1000 } }).single(
    'file'
);

/** Reads the multipart field `file` into `request.file`. */
export const readFile: RequestHandler = (request, response, next) =>
    parse(request, response, (error: unknown) => {
        const oversized = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
        if (oversized || Number(request.file?.size) > LIMITS.fileBytes) return next(tooLarge());
        if (error && !(error instanceof MulterError))
            return next(new Refusal('malformed', 'The upload was cut short or is not multipart data.'));
        next(error || !request.file ? invalid({ file: 'Send one file, in the multipart field "file".' }) : undefined);
    });
