import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 6;
const TAP_SCALE = 2.5;

/** Pinch or double-tap to look closer, and drag to move about. It has its own gesture root, as a modal needs. */
export function Zoom({ children }: { children: ReactNode }) {
    const scale = useSharedValue(1);
    const offset = useSharedValue({ x: 0, y: 0 });
    const size = useSharedValue({ width: 0, height: 0 });

    const withinEdges = (x: number, y: number) => {
        'worklet';
        const slack = (scale.get() - 1) / 2;
        const { width, height } = size.get();
        return { x: clamp(x, -width * slack, width * slack), y: clamp(y, -height * slack, height * slack) };
    };

    const gesture = Gesture.Simultaneous(
        Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
        Gesture.Pan().onChange(({ changeX, changeY }) =>
            offset.set(withinEdges(offset.get().x + changeX, offset.get().y + changeY))
        ),
        Gesture.Tap()
            .numberOfTaps(2)
            .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : TAP_SCALE)))
    );

    const zoomed = useAnimatedStyle(() => {
        const { x, y } = withinEdges(offset.get().x, offset.get().y);
        return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
    });

    return (
        <GestureHandlerRootView style={styles.frame}>
            <GestureDetector gesture={gesture}>
                <Animated.View onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)} style={styles.frame}>
                    <Animated.View style={[styles.frame, zoomed]}>{children}</Animated.View>
                </Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
