import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Text } from './Text';

/** A browser's keyboard can scroll only what it can focus. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

const RevealContext = createContext<(field: View) => void>(() => undefined);

/** A scroll view that brings the first faulty field into sight when errors appear. */
export function FormScroll({
    children,
    contentStyle,
    ...props
}: ScrollViewProps & { contentStyle: StyleProp<ViewStyle> }) {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const faulty = useRef<View[]>([]);

    // The fields whose errors appeared in one render are measured together.
    const reveal = useCallback((field: View) => {
        if (faulty.current.push(field) > 1) return;
        requestAnimationFrame(async () => {
            const topOf = (view: View) =>
                new Promise<number>(
                    (resolve) => content.current && view.measureLayout(content.current, (_left, top) => resolve(top))
                );
            const tops = await Promise.all(faulty.current.splice(0).map(topOf));
            scroller.current?.scrollTo({ y: Math.min(...tops) - SPACE.md });
        });
    }, []);

    return (
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={SCROLLER_TAB_INDEX} {...props}>
            <View ref={content} collapsable={false} style={contentStyle}>
                <RevealContext value={reveal}>{children}</RevealContext>
            </View>
        </ScrollView>
    );
}

export interface FieldProps {
    label: string;
    hint?: string | null | false;
    error?: string | null | false;
    optional?: boolean;
    /** Shares an `Inline` equally with its neighbours. */
    grow?: boolean;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, error, optional, grow, children }: Partial<FieldProps> & { children: ReactNode }) {
    const view = useRef<View>(null);
    const reveal = useContext(RevealContext);
    const faulty = Boolean(error);
    useEffect(() => {
        if (faulty && view.current) reveal(view.current);
    }, [faulty, reveal]);

    return (
        <View ref={view} collapsable={false} style={[{ gap: SPACE.xs }, grow && { flex: 1 }]}>
            {label && (
                <Text variant="label">
                    {label}
                    {optional && (
                        <Text variant="small" color="muted">
                            {' (optional)'}
                        </Text>
                    )}
                </Text>
            )}
            {children}
            {error || hint ? (
                <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'muted'}>
                    {error || hint}
                </Text>
            ) : null}
        </View>
    );
}
