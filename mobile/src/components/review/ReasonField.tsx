import { fieldErrors, reasonFault } from '@vintage-parts/contract';
import type { CommonReasons } from '../../constants/verdicts';
import { useForm } from '../../hooks/useForm';
import { joined } from '../../utils/text';
import { Chip, ChipRow, TextField } from '../kit';

export const useReasonForm = <Args extends unknown[] = []>(send: (reason: string, ...args: Args) => Promise<unknown>) =>
    useForm<{ reason: string }, Args>({
        initial: { reason: '' },
        validate: ({ reason }, ..._args) => fieldErrors({ reason: reasonFault(reason, true) }),
        onSubmit: ({ reason }, ...args) => send(reason, ...args)
    });

interface Props {
    common: CommonReasons;
    hint: string;
    value: string;
    error: string | undefined;
    onChange(reason: string): void;
}

/** Each chip writes its sentence into the field, or takes it out again. The text stays free to edit. */
export function ReasonField({ common, ...field }: Props) {
    const { value, onChange } = field;
    const toggle = (sentence: string) =>
        onChange(
            joined(
                value.includes(sentence) ? value.split(sentence).map((rest) => rest.trim()) : [value.trim(), sentence],
                ' '
            )
        );
    return (
        <>
            <ChipRow>
                {Object.entries(common).map(([name, sentence]) => (
                    <Chip
                        key={name}
                        role="checkbox"
                        label={name}
                        selected={value.includes(sentence)}
                        onPress={() => toggle(sentence)}
                    />
                ))}
            </ChipRow>
            <TextField label="Reason" multiline {...field} />
        </>
    );
}
