import type { Order, PackingGuide } from '@vintage-parts/contract';
import { useRef, useState } from 'react';
import { accountStore } from '../services/accountStore';
import { toApiError, type ApiError } from '../services/ApiError';
import { checkDraftNames } from '../services/drafts';
import { uploadFile } from '../services/uploads';
import { useStored } from './useStored';

/** A photo on the device. It has a path once the server has it too. */
interface Shot {
    uri: string;
    path?: string;
}

export type PhotoSlot = PackingGuide['photos'][number] & Partial<Shot> & { error?: ApiError };

/**
 * The check's required photos. Each is kept on the device and sent as soon as it is taken.
 * Those of a rejected check stand until they are retaken.
 */
export function useCheckPhotos(order: Order, guide: PackingGuide) {
    const name = checkDraftNames(order.id).photos;
    const [shots, setShots] = useStored<Record<string, Shot>>(name);
    const [errors, setErrors] = useState<Record<string, ApiError | undefined>>({});
    const uploads = useRef(new Map<string, Promise<string>>());

    const stored = () => accountStore.get<Record<string, Shot>>(name);
    const keep = (key: string, shot: Shot) => setShots({ ...stored(), [key]: shot });

    function upload(key: string, uri: string): Promise<string> {
        const running = uploads.current.get(uri);
        if (running) return running;
        const report = (error?: ApiError) => setErrors((all) => ({ ...all, [key]: error }));
        const isCurrent = () => stored()?.[key]?.uri === uri;
        report(undefined);
        const sending = uploadFile('check', { uri, name: `${key}.jpg`, type: 'image/jpeg' }).then(({ path }) => {
            if (isCurrent()) keep(key, { uri, path });
            return path;
        });
        uploads.current.set(uri, sending);
        void sending
            .catch((error: unknown) => isCurrent() && report(toApiError(error)))
            .finally(() => uploads.current.delete(uri));
        return sending;
    }

    const slots = guide.photos.map((photo, index): PhotoSlot => {
        const earlier = order.check?.photos[index];
        const shot =
            shots?.[photo.key] ?? (earlier && { uri: earlier.thumbnail_url ?? earlier.url, path: earlier.path });
        return { ...photo, ...shot, error: errors[photo.key] };
    });

    return {
        slots,
        take(key: string, uri: string) {
            keep(key, { uri });
            void upload(key, uri);
        },
        /** The paths in the guide's order, after sending whatever the server does not have yet. */
        sendAll: () => Promise.all(slots.map(async ({ key, uri, path }) => path ?? (uri ? upload(key, uri) : '')))
    };
}
