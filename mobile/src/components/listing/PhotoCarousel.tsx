import { useCallback, useRef, useState, type RefObject } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Column, Photo, PhotoViewer, Text, Touch } from '../kit';

const ASPECT = 4 / 3;
const THUMBNAIL = 56;
const THUMBNAIL_STEP = THUMBNAIL + 2 * SPACE.xs;
/** In points a second. */
const FLICK_SPEED = 300;

/**
 * A browser's first frame can be timed before the tap. The carousel's own curve then moves backwards, which it takes for
 * a pull past the end, and it springs back.
 */
function easeOut(time: number): number {
    'worklet';
    return 1 - (1 - Math.max(0, time)) ** 4;
}

const TURN = { type: 'timing', duration: 400, easing: easeOut } as const;

/**
 * The carousel's own paging goes by speed alone, and takes back even a full drag that slows to a stop. So it snaps to
 * the nearest photo, and this adds the flick that turns exactly one.
 */
function useFlick(carousel: RefObject<CarouselRef | null>) {
    const progress = useSharedValue(0);
    const configure = useCallback(
        (gesture: CarouselPanGesture) => {
            const turnTo = (index: number) => carousel.current?.scrollTo({ index });
            // Up-and-down drags are left to the page.
            gesture.activeOffsetX([-10, 10]);
            gesture.config.touchAction = 'pan-y';
            gesture.onEnd(({ velocityX }) => {
                'worklet';
                if (Math.abs(velocityX) < FLICK_SPEED) return;
                scheduleOnRN(turnTo, velocityX < 0 ? Math.ceil(progress.get()) : Math.floor(progress.get()));
            });
        },
        [carousel, progress]
    );
    return {
        snapMode: 'nearest',
        snapMomentum: 0,
        animation: TURN,
        overscrollEnabled: false,
        progress,
        onConfigurePanGesture: configure
    } as const;
}

export function PhotoCarousel({ photos }: { photos: { url: string; thumbnail_url: string | null }[] }) {
    const styles = useStyles();
    const window = useWindowDimensions();
    // Without a width to start from, the carousel ignores taps and drags until it has been measured.
    const width = Math.round(Math.min(window.width, SIZE.readable) - 2 * SPACE.md);
    const height = Math.min(width / ASPECT, window.height / 2);
    const carousel = useRef<CarouselRef>(null);
    const strip = useRef<ScrollView>(null);
    const paging = useFlick(carousel);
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
                    style={{ width, maxWidth: '100%', height }}
                    {...paging}
                    onScrollStart={() => (dragging.current = true)}
                    onSnapToItem={(index) => {
                        dragging.current = false;
                        setShown(index);
                        strip.current?.scrollTo({ x: Math.max(index - 2, 0) * THUMBNAIL_STEP });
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
                <ScrollView
                    ref={strip}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.strip}
                >
                    {photos.map((photo, index) => (
                        <Touch
                            key={index}
                            label={`Show photo ${index + 1}`}
                            onPress={() => carousel.current?.scrollTo({ index })}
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
