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

interface PriceBarProps {
    amount?: string | null;
    note: string;
    action: ButtonProps;
    /** Disables the button, and says why across the whole bar. */
    obstacle?: string | false;
}

/** An amount, once it is known, beside the button that commits to it. */
export function PriceBar({ amount, note, action, obstacle }: PriceBarProps) {
    return (
        <>
            <Inline gap="md" wrap>
                {amount && (
                    <Column gap="none" aria-live="polite">
                        <Text variant="title">{amount}</Text>
                        <Text variant="caption" color="muted">
                            {note}
                        </Text>
                    </Column>
                )}
                <Column grow style={{ minWidth: 96 }}>
                    <Button {...action} disabled={Boolean(obstacle || action.disabled)} />
                </Column>
            </Inline>
            {obstacle && (
                <Text variant="label" color="warning" center>
                    {obstacle}
                </Text>
            )}
        </>
    );
}
