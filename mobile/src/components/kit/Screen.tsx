import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../../constants/theme';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { FormScroll } from './Field';
import { OfflineBanner, StaleNotice, type Refreshable } from './Notice';
import { Pending, type LoadedProps } from './States';

interface ScreenProps {
    children: ReactNode;
    /** Stays above the content, such as segments. */
    header?: ReactNode;
    /** A bar fixed under the content and above the keyboard, for the main button. */
    footer?: ReactNode;
    /** Adds pull to refresh, and a note when a reload fails. */
    resource?: Refreshable;
    /** False for a `List`, which scrolls and pads itself. */
    scroll?: boolean;
    /** Lets two panes use a wide window. */
    wide?: boolean;
}

export function usePullToRefresh(resource: Refreshable | undefined) {
    const { brand } = useColors();
    return (
        resource && <RefreshControl refreshing={resource.refreshing} onRefresh={resource.refresh} tintColor={brand} />
    );
}

/** The frame of every screen: offline banner, readable width, safe areas and the keyboard. */
export function Screen({ children, header, footer, resource, scroll = true, wide }: ScreenProps) {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const paddingBottom = useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
    const refreshControl = usePullToRefresh(resource);
    const column = [styles.column, wide && styles.wide];

    // The keyboard is placed in the window, so avoiding it needs the height of whatever is above the screen.
    const frame = useRef<View>(null);
    const [top, setTop] = useState(0);
    const measure = () => frame.current?.measure((_x, _y, _width, _height, _left, pageY) => setTop(pageY));

    return (
        <View ref={frame} onLayout={measure} style={styles.screen}>
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
                <OfflineBanner />
                {header ? <View style={[column, styles.header]}>{header}</View> : null}
                {scroll ? (
                    <FormScroll refreshControl={refreshControl} contentStyle={[column, styles.content]}>
                        {resource && <StaleNotice resource={resource} />}
                        {children}
                    </FormScroll>
                ) : (
                    <View style={[column, styles.fill]}>{children}</View>
                )}
                <View style={[{ paddingBottom }, Boolean(footer) && styles.bar]}>
                    {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

/** A screen that needs a record. `children` returns the `Screen` to show once there is one. */
export function LoadedScreen<Data>({ resource, children }: LoadedProps<Data>) {
    if (resource.data !== undefined) return children(resource.data);
    return (
        <Screen>
            <Pending resource={resource} />
        </Screen>
    );
}

const useStyles = makeStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: SIZE.readable, alignSelf: 'center' },
    wide: { maxWidth: SIZE.wide },
    header: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
    content: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.xl },
    bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs }
}));
