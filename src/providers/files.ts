import { mkdir, mkdtemp, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { SetupError } from '../config/setup-error';

/** Paths are made by the server and never change their content. */
export interface FileStore {
    write(path: string, bytes: Buffer): Promise<void>;
    /** Null if there is no such file. */
    read(path: string): Promise<Buffer | null>;
    remove(path: string): Promise<void>;
}

export const folderStore = (folder: string): FileStore => ({
    async write(path, bytes) {
        await mkdir(dirname(join(folder, path)), { recursive: true, mode: 0o700 });
        await writeFile(join(folder, path), bytes, { flush: true });
    },
    read: (path) =>
        readFile(join(folder, path)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
    remove: (path) => rm(join(folder, path), { force: true })
});

/** Finds a folder that cannot be written to before the first upload does. */
export async function assertWritable(folder: string): Promise<void> {
    try {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await rmdir(await mkdtemp(join(folder, 'probe-')));
    } catch (error) {
        throw new SetupError(`Files cannot be kept in ${folder}: ${(error as Error).message}`);
    }
}
