import type { StoredFile } from '@vintage-parts/contract';
import { useState } from 'react';
import { Linking, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { absoluteUrl } from '../../services/serverAddress';
import { IconButton, Touch } from './Button';
import { Inline } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';
import { Zoom } from './Zoom';

type LabelledFile = StoredFile & { label?: string };

/** Opens a document, a label or a gateway's page outside the app. In a browser that is a new tab. */
export const openOutside = (url: string) => void Linking.openURL(absoluteUrl(url));

interface ViewerProps {
    photos: { url: string; label?: string }[];
    start: number;
    onClose(): void;
}

/** Photos at full size. Render it only while it is open. */
export function PhotoViewer({ photos, start, onClose }: ViewerProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(start);
    const position = `${index + 1} of ${photos.length}`;
    const { url, label = `Photo ${position}` } = photos[index] ?? {};
    const step = (by: number) => setIndex((index + by + photos.length) % photos.length);
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label="Photos"
            onRequestClose={onClose}
        >
            <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
                <Inline style={styles.bar}>
                    <Text variant="strong" color="onBrand" grow style={styles.caption}>
                        {label}
                    </Text>
                    <IconButton label="Close" icon="close" color="onBrand" onPress={onClose} />
                </Inline>
                <Zoom key={index}>
                    <Photo url={url} label={label} fit="contain" style={styles.viewer} />
                </Zoom>
                {photos.length > 1 && (
                    <Inline spread style={styles.bar}>
                        <IconButton
                            label="Previous photo"
                            icon="chevron-back"
                            color="onBrand"
                            onPress={() => step(-1)}
                        />
                        <Text color="onBrand">{position}</Text>
                        <IconButton label="Next photo" icon="chevron-forward" color="onBrand" onPress={() => step(1)} />
                    </Inline>
                )}
            </View>
        </Modal>
    );
}

/** Thumbnails that open at full size. A PDF opens outside the app. */
export function Gallery({ files, size = SIZE.thumbnail }: { files: LabelledFile[]; size?: number }) {
    const [open, setOpen] = useState<LabelledFile>();
    const photos = files.filter((file) => file.thumbnail_url);
    return (
        <Inline wrap align="flex-start">
            {files.map((file, index) => (
                <Touch
                    key={index}
                    label={`Open ${file.label ?? `${file.thumbnail_url ? 'photo' : 'document'} ${index + 1}`}`}
                    onPress={() => (file.thumbnail_url ? setOpen(file) : openOutside(file.url))}
                    style={{ width: size, gap: SPACE.xs }}
                >
                    <Photo
                        url={file.thumbnail_url}
                        size={size}
                        icon={file.thumbnail_url ? undefined : 'document-text-outline'}
                    />
                    {file.label && (
                        <Text variant="caption" color="muted">
                            {file.label}
                        </Text>
                    )}
                </Touch>
            ))}
            {open && <PhotoViewer photos={photos} start={photos.indexOf(open)} onClose={() => setOpen(undefined)} />}
        </Inline>
    );
}

const useStyles = makeStyles((colors) => ({
    viewer: { flex: 1, borderRadius: 0, backgroundColor: colors.backdrop },
    bar: { padding: SPACE.sm },
    caption: { paddingLeft: SPACE.sm }
}));
