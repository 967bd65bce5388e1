import type { StoredFile } from '@vintage-parts/contract';
import { useState } from 'react';
import { SIZE, SPACE } from '../../constants/theme';
import { openOutside } from '../../services/outside';
import { Touch } from './Button';
import { Grid } from './Grid';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Text } from './Text';

interface Props {
    files: (StoredFile & { label?: string })[];
    /** The least width of a thumbnail. */
    size?: number;
    /** Shows each photo uncropped, for judging it. */
    whole?: boolean;
}

/** Thumbnails that open at full size. A PDF opens outside the app. */
export function Gallery({ files, size = SIZE.thumbnail, whole }: Props) {
    const [open, setOpen] = useState<number>();
    const photos = files.filter((file) => file.thumbnail_url);
    const shape = whole ? ({ fit: 'contain', style: { width: '100%', aspectRatio: 4 / 3 } } as const) : undefined;
    return (
        <>
            <Grid tile={size}>
                {files.map((file, index) => (
                    <Touch
                        key={index}
                        label={`Open ${file.label ?? `${file.thumbnail_url ? 'photo' : 'document'} ${index + 1}`}`}
                        onPress={() => (file.thumbnail_url ? setOpen(photos.indexOf(file)) : openOutside(file.url))}
                        style={{ gap: SPACE.xs }}
                    >
                        <Photo
                            url={file.thumbnail_url}
                            size="fill"
                            icon={file.thumbnail_url ? undefined : 'document-text-outline'}
                            {...shape}
                        />
                        {file.label && (
                            <Text variant="caption" color="muted">
                                {file.label}
                            </Text>
                        )}
                    </Touch>
                ))}
            </Grid>
            {open !== undefined && <PhotoViewer photos={photos} start={open} onClose={() => setOpen(undefined)} />}
        </>
    );
}
