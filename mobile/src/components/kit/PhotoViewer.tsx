import { useState } from 'react';
import { SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { FullScreen } from './FullScreen';
import { Inline } from './Layout';
import { Photo } from './Photo';
import { Text } from './Text';
import { Zoom } from './Zoom';

interface ViewerProps {
    photos: { url: string; label?: string }[];
    start: number;
    onClose(): void;
}

/** Photos at full size. Render it only while it is open. */
export function PhotoViewer({ photos, start, onClose }: ViewerProps) {
    const styles = useStyles();

    const [index, setIndex] = useState(start);
    const position = `${index + 1} of ${photos.length}`;
    const { url, label = `Photo ${position}` } = photos[index] ?? {};
    const step = (by: number) => setIndex((index + by + photos.length) % photos.length);
    return (
        <FullScreen label="Photos" onClose={onClose}>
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
                    <IconButton label="Previous photo" icon="chevron-back" color="onBrand" onPress={() => step(-1)} />
                    {photos[index]?.label && <Text color="onBrand">{position}</Text>}
                    <IconButton label="Next photo" icon="chevron-forward" color="onBrand" onPress={() => step(1)} />
                </Inline>
            )}
        </FullScreen>
    );
}

const useStyles = makeStyles((colors) => ({
    viewer: { flex: 1, borderRadius: 0, backgroundColor: colors.backdrop },
    bar: { padding: SPACE.sm },
    caption: { paddingLeft: SPACE.sm }
}));
