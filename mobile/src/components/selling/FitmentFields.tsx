import { fitmentErrors, LIMITS, type FieldErrors } from '@vintage-parts/contract';
import { useState } from 'react';
import { BLANK_FITMENT, isBlank, readFitment, thisYear, type FitmentText } from '../../utils/listingForm';
import { joined } from '../../utils/text';
import { Button, Column, Divider, Field, IconButton, Inline, Text, TextField } from '../kit';

interface Props {
    value: FitmentText;
    errors: FieldErrors;
    onChange(patch: Partial<FitmentText>): void;
    /** Tells this motorcycle's fields from the others' for a screen reader. */
    name?: string;
}

export function FitmentFields({ value, errors, onChange, name }: Props) {
    const field = (key: keyof FitmentText, label: string) => ({
        label,
        'aria-label': joined([name, label], ': '),
        value: value[key],
        error: errors[key],
        // Years that are the wrong way round can be mended at either end.
        onChange: (text: string) => onChange({ ...(key === 'year_from' && { year_to: value.year_to }), [key]: text })
    });
    return (
        <>
            <Inline align="flex-start">
                <TextField grow kind="name" {...field('make', 'Make')} />
                <TextField grow kind="name" {...field('model', 'Model')} />
            </Inline>
            <Inline align="flex-start">
                <TextField grow kind="whole" {...field('year_from', 'Year from')} />
                <TextField grow kind="whole" {...field('year_to', 'Year to')} />
            </Inline>
        </>
    );
}

interface AlsoFitsProps {
    value: FitmentText[];
    error: string | undefined;
    onChange(rows: FitmentText[]): void;
}

export function AlsoFitsRows({ value: rows, error, onChange }: AlsoFitsProps) {
    // The form has one error for all the rows. Once it appears, each field shows its own until it is mended.
    const [checking, setChecking] = useState(false);
    if (error && !checking) setChecking(true);
    const errorsOf = (row: FitmentText) =>
        checking && !isBlank(row) ? fitmentErrors(readFitment(row), thisYear()) : {};
    const shownBeside = rows.some((row) => Object.keys(errorsOf(row)).length);

    function addRow() {
        setChecking(false);
        onChange([...rows, BLANK_FITMENT]);
    }

    return (
        <Field error={!shownBeside && error}>
            <Column>
                {rows.map((row, index) => {
                    const name = `Also fits ${index + 1}`;
                    return (
                        <Column key={index} gap="sm">
                            <Divider />
                            <Inline>
                                <Text variant="strong" grow>
                                    {name}
                                </Text>
                                <IconButton
                                    label={`Remove ${name.toLowerCase()}`}
                                    icon="trash-outline"
                                    onPress={() => onChange(rows.filter((_, i) => i !== index))}
                                />
                            </Inline>
                            <FitmentFields
                                name={name}
                                value={row}
                                errors={errorsOf(row)}
                                onChange={(patch) =>
                                    onChange(rows.map((old, i) => (i === index ? { ...old, ...patch } : old)))
                                }
                            />
                        </Column>
                    );
                })}
                {rows.length < LIMITS.alsoFits && (
                    <Button label="Add another motorcycle" icon="add" variant="secondary" compact onPress={addRow} />
                )}
            </Column>
        </Field>
    );
}
