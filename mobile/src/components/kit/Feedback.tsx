import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SIZE, SPACE } from '../../constants/theme';
import { ConfirmContext, ToastContext, type Question } from '../../contexts/feedback';
import { makeStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmProvider({ children }: { children: ReactNode }) {
    const [open, setOpen] = useState<Question & { resolve(yes: boolean): void }>();
    const ask = useCallback(
        (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
        []
    );
    const answer = (yes: boolean) => () => {
        setOpen(undefined);
        open?.resolve(yes);
    };
    return (
        <ConfirmContext value={ask}>
            {children}
            {open && (
                <Sheet title={open.title} onClose={answer(false)}>
                    {open.message && <Text color="muted">{open.message}</Text>}
                    <Column gap="sm">
                        <Button
                            label={open.confirmLabel}
                            variant={open.destructive ? 'danger' : 'primary'}
                            onPress={answer(true)}
                        />
                        <Button label={open.cancelLabel ?? 'Cancel'} variant="plain" onPress={answer(false)} />
                    </Column>
                </Sheet>
            )}
        </ConfirmContext>
    );
}

const TOAST_MS = 3500;
/** Clears a tab bar or a screen's bottom bar. */
const TOAST_LIFT = 88;

export function ToastProvider({ children }: { children: ReactNode }) {
    const styles = useStyles();
    const bottom = useSafeAreaInsets().bottom + TOAST_LIFT;
    const [toast, setToast] = useState<{ message: string }>();
    const show = useCallback((message: string) => setToast({ message }), []);

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(undefined), TOAST_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={show}>
            {children}
            <View role="status" style={[styles.layer, { bottom }]}>
                {toast && (
                    <View style={styles.toast}>
                        <Text variant="label" color="background" center>
                            {toast.message}
                        </Text>
                    </View>
                )}
            </View>
        </ToastContext>
    );
}

const useStyles = makeStyles((colors) => ({
    layer: { position: 'absolute', left: SPACE.md, right: SPACE.md, alignItems: 'center', pointerEvents: 'none' },
    toast: {
        maxWidth: SIZE.dialog,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm + SPACE.xs,
        borderRadius: RADIUS.card,
        backgroundColor: colors.text,
        boxShadow: SHADOW.raised
    }
}));
