import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useToast } from '../../contexts/feedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

import { Screen, SubmitBar, type Submittable } from '../kit';

interface Props {
    form: Submittable & { dirty: boolean; submitted: boolean };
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
        // The user may have gone elsewhere while a slow save was under way.
        if (navigation.isFocused()) navigation.goBack();
    }, [form.submitted, subject, toast, navigation]);

    return <Screen footer={<SubmitBar label={`Save ${subject}`} form={form} />}>{children}</Screen>;
}
