import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../contexts/feedback';

/** Asks before leaving a screen with unsaved work. Call the returned function just before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const allowed = useRef(false);

    usePreventRemove(unsaved, async ({ data }) => {
        const question = {
            title: 'Discard your changes?',
            message: 'What you entered here has not been saved.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            destructive: true
        };
        if (allowed.current || (await confirm(question))) navigation.dispatch(data.action);
    });

    useEffect(() => {
        if (!unsaved || Platform.OS !== 'web') return;
        const ask = (event: Event) => event.preventDefault();
        window.addEventListener('beforeunload', ask);
        return () => window.removeEventListener('beforeunload', ask);
    }, [unsaved]);

    return () => void (allowed.current = true);
}
