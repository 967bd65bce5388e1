import type { StoredFile } from '@vintage-parts/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useTheme';
import { Photo, PhotoViewer, Touch } from '../kit';

/** Every photo at once, uncropped and large enough to judge. Each opens at full size. */
export function PhotoWall({ photos }: { photos: StoredFile[] }) {
    const [open, setOpen] = useState<number>();
    const fewest = useIsWide() ? 2 : 1;
    const width = `${100 / (photos.length > fewest ? fewest + 1 : fewest)}%` as const;
    return (
        <View style={styles.wall}>
            {photos.map(({ thumbnail_url }, index) => (
                <Touch
                    key={index}
                    label={`Open photo ${index + 1}`}
                    onPress={() => setOpen(index)}
                    style={[styles.cell, { width }]}
                >
                    <Photo url={thumbnail_url} fit="contain" style={styles.photo} />
                </Touch>
            ))}
            {open !== undefined && <PhotoViewer photos={photos} start={open} onClose={() => setOpen(undefined)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    wall: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
    cell: { padding: SPACE.xs },
    photo: { width: '100%', aspectRatio: 4 / 3 }
});
