import type { StoredFile, UploadPurpose } from '@vintage-parts/contract';
import { useState } from 'react';
import { toApiError, type ApiError } from '../services/ApiError';
import { pickDocuments, pickPhotos, uploadFile, type LocalFile } from '../services/uploads';
import { counted } from '../utils/text';

export interface Upload {
    id: number;
    /** Absent for a file that was already on the server. */
    local?: LocalFile;
    stored?: StoredFile;
    progress: number;
    error?: ApiError;
}

let lastId = 0;
const alreadyStored = (stored: StoredFile): Upload => ({ id: ++lastId, stored, progress: 1 });

/** An ordered set of files, each sent as soon as it is chosen. */
export function useUploads(purpose: UploadPurpose, max: number, initial: StoredFile[] = []) {
    const [items, setItems] = useState(() => initial.map(alreadyStored));
    const [notice, setNotice] = useState<string>();
    const noun = purpose === 'document' ? 'document' : 'photo';

    function send({ id, local }: Upload) {
        const update = (patch: Partial<Upload>) =>
            setItems((all) => all.map((item) => (item.id === id ? { ...item, ...patch } : item)));
        if (!local) return;
        update({ progress: 0, error: undefined });
        uploadFile(purpose, local, (progress) => update({ progress })).then(
            (stored) => update({ stored }),
            (error: unknown) => update({ error: toApiError(error) })
        );
    }

    function add(files: LocalFile[]) {
        const added = files.slice(0, max - items.length).map((local) => ({ id: ++lastId, local, progress: 0 }));
        const left = files.length - added.length;
        setNotice(left ? `The limit is ${counted(max, noun)}, so ${left} of those you chose did not fit.` : undefined);
        setItems((all) => [...all, ...added]);
        added.forEach(send);
    }

    const files = items.flatMap((item) => item.stored ?? []);
    const failed = items.some((item) => item.error);
    return {
        items,
        noun,
        max,
        notice,
        /** Those that have reached the server, in order. */
        files,
        paths: files.map((file) => file.path),
        /** Why the set cannot be submitted yet, as a field error. */
        fault:
            files.length < items.length &&
            (failed ? `Retry or remove each ${noun} that failed.` : 'Wait for the uploads to finish.'),
        /** Opens the photo library, or the file browser for documents. */
        pick() {
            const open = purpose === 'document' ? pickDocuments : pickPhotos;
            open(max - items.length).then(add, () => setNotice(`That ${noun} could not be opened. Choose another.`));
        },
        retry: send,
        remove({ id }: Upload) {
            setNotice(undefined);
            setItems((all) => all.filter((item) => item.id !== id));
        },
        move: (from: number, to: number) =>
            setItems((all) => {
                const moved = [...all];
                moved.splice(to, 0, ...moved.splice(from, 1));
                return moved;
            }),
        reset: (stored: StoredFile[]) => setItems(stored.map(alreadyStored))
    };
}

export type Uploads = ReturnType<typeof useUploads>;
