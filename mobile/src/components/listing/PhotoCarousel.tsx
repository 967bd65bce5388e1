import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Column, Photo, PhotoViewer, Text, Touch } from '../kit';

const ASPECT = 4 / 3;
const THUMBNAIL = 56;

/** Leaves up-and-down drags to the page. */
function sidewaysOnly(gesture: CarouselPanGesture) {
    gesture.activeOffsetX([-10, 10]);
    gesture.config.touchAction = 'pan-y';
}

export function PhotoCarousel({ photos }: { photos: { url: string; thumbnail_url: string | null }[] }) {
    const styles = useStyles();
    const window = useWindowDimensions();
    const height = Math.min((Math.min(window.width, SIZE.readable) - 2 * SPACE.md) / ASPECT, window.height / 2);
    const carousel = useRef<CarouselRef>(null);
    // A mouse drag ends in a click, which must not open the viewer.
    const dragging = useRef(false);
    const [shown, setShown] = useState(0);
    const [viewing, setViewing] = useState(false);

    return (
        <Column gap="sm">
            <View style={styles.frame}>
                <Carousel
                    ref={carousel}
                    data={photos}
                    loop={false}
                    scrollEnabled={photos.length > 1}
                    style={{ width: '100%', height }}
                    onConfigurePanGesture={sidewaysOnly}
                    onScrollStart={() => (dragging.current = true)}
                    onSnapToItem={(index) => {
                        dragging.current = false;
                        setShown(index);
                    }}
                    renderItem={({ item, index }) => (
                        <Touch
                            label={`Enlarge photo ${index + 1}`}
                            tabIndex={index === shown ? 0 : -1}
                            onPress={() => dragging.current || setViewing(true)}
                            style={styles.slide}
                        >
                            {/* The thumbnail is already on the device, so it shows at once and offline. */}
                            <Photo url={item.url} previewUrl={item.thumbnail_url} fit="contain" style={styles.slide} />
                        </Touch>
                    )}
                />
                {photos.length > 1 && (
                    <Text variant="caption" color="onBrand" style={styles.counter}>
                        {`${shown + 1} / ${photos.length}`}
                    </Text>
                )}
            </View>
            {photos.length > 1 && (
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
                    {photos.map((photo, index) => (
                        <Touch
                            key={index}
                            label={`Show photo ${index + 1}`}
                            onPress={() => carousel.current?.scrollTo({ index, animated: true })}
                            style={[styles.thumbnail, index === shown && styles.current]}
                        >
                            <Photo url={photo.thumbnail_url} size={THUMBNAIL} />
                        </Touch>
                    ))}
                </ScrollView>
            )}
            {viewing && <PhotoViewer photos={photos} start={shown} onClose={() => setViewing(false)} />}
        </Column>
    );
}

const useStyles = makeStyles((colors) => ({
    frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.sunken },
    slide: { flex: 1, borderRadius: 0, userSelect: 'none' },
    counter: {
        position: 'absolute',
        right: SPACE.sm,
        bottom: SPACE.sm,
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.scrim
    },
    strip: { gap: SPACE.xs },
    thumbnail: { borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.control + 2 },
    current: { borderColor: colors.brand }
}));
