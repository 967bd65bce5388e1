import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOW, SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { FormScroll } from './Field';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
    title: string;
    onClose(): void;
    children: ReactNode;
    footer?: ReactNode;
    /** Takes the full height and leaves scrolling to its content. */
    tall?: boolean;
}

export function SheetHeader({ title, onClose }: Pick<Props, 'title' | 'onClose'>) {
    return (
        <Inline style={{ padding: SPACE.sm, paddingLeft: SPACE.md }}>
            <Text role="heading" aria-level={2} variant="heading" grow>
                {title}
            </Text>
            <IconButton label="Close" icon="close" color="muted" onPress={onClose} />
        </Inline>
    );
}

/** A dialog: from the bottom on a phone, in the middle of a wide window. Render it only while it is open. */
export function Sheet({ title, onClose, children, footer, tall }: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const floats = useWindowDimensions().width > SIZE.readable;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.scrim, floats && styles.centred]}>
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <View
                    style={[
                        styles.sheet,
                        { marginTop: insets.top + SPACE.lg, paddingBottom: insets.bottom },
                        floats && styles.floating,
                        tall && styles.tall
                    ]}
                >
                    <SheetHeader title={title} onClose={onClose} />
                    {tall ? children : <FormScroll contentStyle={styles.content}>{children}</FormScroll>}
                    {footer ? (
                        <Column gap="sm" style={styles.content}>
                            {footer}
                        </Column>
                    ) : null}
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = makeStyles((colors) => ({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
    centred: { justifyContent: 'center', alignItems: 'center' },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        overflow: 'hidden',
        backgroundColor: colors.surface,
        boxShadow: SHADOW.raised
    },
    floating: { width: SIZE.dialog, maxHeight: SIZE.readable, marginBottom: SPACE.lg, borderRadius: RADIUS.sheet },
    tall: { flex: 1 },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md }
}));
