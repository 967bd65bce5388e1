import { useEffect } from 'react';
import { useLatest } from './useLatest';
import type { Uploads } from './useUploads';

/** Hands the uploaded paths to a form whenever the files change, which also clears that field's error. */
export function useUploadsField(uploads: Uploads, onChange: (paths: string[]) => void) {
    const latest = useLatest(() => onChange(uploads.paths));
    const state = `${uploads.paths.join()} ${uploads.fault}`;
    useEffect(() => latest.current(), [state, latest]);
}
