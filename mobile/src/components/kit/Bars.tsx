import type { ApiError } from '../../services/ApiError';
import { Button, type ButtonProps } from './Button';
import { Column, Inline } from './Layout';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

export interface Submittable {
    error?: ApiError;
    busy: boolean;
    submit(): void;
}

/** A form's main button, under its last failure. */
export function SubmitBar({ label, form }: { label: string; form: Submittable }) {
    return (
        <>
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Button label={label} needsServer busy={form.busy} onPress={form.submit} />
        </>
    );
}

/** An amount, once it is known, beside the button that commits to it. */
export function PriceBar({ amount, note, action }: { amount?: string | null; note: string; action: ButtonProps }) {
    return (
        <Inline gap="md" align="flex-start" wrap>
            {amount && (
                <Column gap="none" aria-live="polite" style={{ paddingTop: 2 }}>
                    <Text variant="title">{amount}</Text>
                    <Text variant="caption" color="muted">
                        {note}
                    </Text>
                </Column>
            )}
            <Column grow style={{ minWidth: 96 }}>
                <Button {...action} />
            </Column>
        </Inline>
    );
}
