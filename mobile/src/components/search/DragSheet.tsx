import BottomSheet, {
    BottomSheetBackdrop,
    BottomSheetScrollView,
    type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/theme';
import { makeStyles, useGutter } from '../../hooks/useTheme';
import { Column, SheetHeader } from '../kit';

const SNAP_POINTS = ['96%'];

const Backdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

const Handle = () => <Column style={useStyles().handle} />;

/** The sheet labels itself as a slider, which would hide its fields from a screen reader. */
const NOT_A_SLIDER = { accessible: false, accessibilityRole: null, accessibilityLabel: null } as const;

interface Props {
    title: string;
    onClose(): void;
    footer: ReactNode;
    children: ReactNode;
}

/** A tall sheet that can be dragged shut. The modal around it covers the tabs, holds focus and hears Back. */
export function DragSheet({ title, onClose, footer, children }: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const marginHorizontal = useGutter();
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
            <GestureHandlerRootView>
                <BottomSheet
                    {...NOT_A_SLIDER}
                    snapPoints={SNAP_POINTS}
                    topInset={insets.top}
                    enableDynamicSizing={false}
                    enablePanDownToClose
                    keyboardBehavior="extend"
                    onClose={onClose}
                    backdropComponent={Backdrop}
                    backgroundComponent={null}
                    handleComponent={Handle}
                    style={[styles.sheet, { marginHorizontal }]}
                >
                    <SheetHeader title={title} onClose={onClose} />
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <Column style={styles.content}>{children}</Column>
                    </BottomSheetScrollView>
                    <Column gap="sm" style={[styles.footer, { marginBottom: insets.bottom }]}>
                        {footer}
                    </Column>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const useStyles = makeStyles((colors) => ({
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface },
    handle: {
        alignSelf: 'center',
        width: SPACE.xl,
        height: SPACE.xs,
        marginTop: SPACE.sm,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.outline
    },
    content: { padding: SPACE.md, paddingTop: SPACE.sm },
    footer: {
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm + SPACE.xs,
        borderTopWidth: 1,
        borderTopColor: colors.border
    }
}));
