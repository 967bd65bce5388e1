import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useTheme';

/** A black page over the whole app, for a photo or the camera. Render it only while it is open. */
export function FullScreen({ label, onClose, children }: { label: string; onClose(): void; children: ReactNode }) {
    const { top, bottom } = useSafeAreaInsets();
    const backgroundColor = useColors().backdrop;
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onClose}
        >
            <View style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor }}>{children}</View>
        </Modal>
    );
}
