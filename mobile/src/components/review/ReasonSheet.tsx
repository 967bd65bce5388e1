import type { CommonReasons } from '../../constants/verdicts';
import { Button, ErrorNotice, Sheet, Text, type ButtonProps } from '../kit';
import { ReasonField, type useReasonForm } from './ReasonField';

interface Props {
    title: string;
    /** What the decision will do. */
    consequence: string;
    common: CommonReasons;
    hint: string;
    /** It belongs to the parent, so closing the sheet loses nothing. */
    form: Pick<ReturnType<typeof useReasonForm>, 'field' | 'errors' | 'error' | 'busy'>;
    action: ButtonProps;
    onClose(): void;
}

export function ReasonSheet({ title, consequence, common, hint, form, action, onClose }: Props) {
    const footer = (
        <>
            {!form.errors.reason && <ErrorNotice error={form.error} />}
            <Button needsServer busy={form.busy} {...action} />
        </>
    );
    return (
        <Sheet title={title} onClose={onClose} footer={footer}>
            <Text color="muted">{consequence}</Text>
            <ReasonField common={common} hint={hint} {...form.field('reason')} />
        </Sheet>
    );
}
