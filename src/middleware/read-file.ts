import { LIMITS } from '@vintage-parts/contract';
import { Semaphore } from 'async-mutex';
import type { Request, RequestHandler, Response } from 'express';
import multer, { MulterError } from 'multer';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { invalid, Refusal } from '../services/kernel';

const tooLarge = () => new Refusal('too_large', `This file is larger than ${LIMITS.fileBytes / 1024 / 1024} MB.`);
const notOneFile = () => invalid({ file: 'Send one file, in the multipart field "file".' });

const limits = { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1000 };

const filesInMemory = new Semaphore(4);

async function receive(request: Request, response: Response, dest: string): Promise<Express.Multer.File> {
    await promisify(multer({ dest, limits }).single('file'))(request, response).catch((error) => {
        if (error instanceof MulterError) throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : notOneFile();
        // A full disk is our fault, not the sender's.
        if (error.syscall && error.code !== 'ECONNRESET') throw error;
        throw new Refusal('malformed', 'The upload was cut short or is not multipart data.');
    });
    if (!request.file) throw notOneFile();
    return request.file;
}

/** Reads the multipart field `file` into `request.file`. Uploads wait on disk, so a crowd of them takes little memory. */
export const readFile: RequestHandler = async (request, response, next) => {
    const folder = await fs.mkdtemp(join(tmpdir(), 'vintage-parts-upload-'));
    try {
        const file = await receive(request, response, folder);
        const [, release] = await filesInMemory.acquire();
        finished(response, () => release());
        file.buffer = await fs.readFile(file.path);
    } finally {
        await fs.rm(folder, { recursive: true, force: true });
    }
    next();
};
