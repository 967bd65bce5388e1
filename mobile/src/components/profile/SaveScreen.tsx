import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useToast } from '../../contexts/feedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ApiError } from '../../services/ApiError';
import { Button, ErrorNotice, Screen } from '../kit';

interface Props {
    form: { dirty: boolean; busy: boolean; submitted: boolean; error?: ApiError; submit(): void };
    /** What is being saved: "password". */
    subject: string;
    children: ReactNode;
}

/** A form with one Save button, which goes back once it has saved. */
export function SaveScreen({ form, subject, children }: Props) {
    const navigation = useNavigation();
    const toast = useToast();
    useLeaveGuard(form.dirty && !form.submitted);
    useEffect(() => {
        if (!form.submitted) return;
        toast(`Saved your ${subject}`);
        navigation.goBack();
    }, [form.submitted, subject, toast, navigation]);

    const footer = (
        <>
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Button label={`Save ${subject}`} needsServer busy={form.busy} onPress={form.submit} />
        </>
    );
    return <Screen footer={footer}>{children}</Screen>;
}
