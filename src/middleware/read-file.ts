import { LIMITS } from '@vintage-parts/contract';
import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { rm } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { invalid, Refusal } from '../services/kernel';

const tooLarge = () => new Refusal('too_large', `This file is larger than ${LIMITS.fileBytes / 1024 / 1024} MB.`);
const notOneFile = () => invalid({ file: 'Send one file, in the multipart field "file".' });

const limits = { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1000 };

/**
 * Receives the multipart field `file` into a temporary file, at `request.file.path`. A crowd of uploads thus waits on
 * disk, and one whose sender gives up is removed instead of being decoded.
 */
export const readFile: RequestHandler = async (request, response, next) => {
    const dest = await mkdtemp(join(tmpdir(), 'vintage-parts-upload-'));
    const receive = promisify(multer({ dest, limits }).single('file'));
    finished(response, () => rm(dest, { recursive: true, force: true, maxRetries: 3 }, () => undefined));
    await receive(request, response).catch((error) => {
        if (error instanceof MulterError) throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : notOneFile();
        // A full disk is our fault, not the sender's.
        if (error.syscall && !request.readableAborted) throw error;
        throw new Refusal('malformed', 'The upload was cut short or is not multipart data.');
    });
    if (!request.file) throw notOneFile();
    next();
};
