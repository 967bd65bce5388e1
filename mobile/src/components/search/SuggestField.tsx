import { LIMITS, type SuggestionQuery } from '@vintage-parts/contract';
import { ScrollView } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useResource } from '../../hooks/useResource';
import { catalogue } from '../../services/catalogue';
import { Chip, Column, TextField, type FieldProps } from '../kit';
import { SheetInput } from './SheetInput';

interface Props extends FieldProps, Omit<SuggestionQuery, 'q'> {
    value: string;
    onChange(value: string): void;
}

/** A make or model field, over a row of values from the parts on sale. */
export function SuggestField({ field, make, ...input }: Props) {
    const query = { field, q: useDebounced(input.value.trim()), make: useDebounced(make?.trim()) };
    const { data } = useResource(JSON.stringify(query), () => catalogue.suggest(query), { keepPrevious: true });
    return (
        <Column gap="none">
            <TextField
                {...input}
                kind="name"
                placeholder={`Any ${field}`}
                maxLength={LIMITS.nameLength}
                Input={SheetInput}
            />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                // The row keeps its height when empty, so that the fields below do not jump.
                contentContainerStyle={{ gap: SPACE.sm, minHeight: SIZE.touch }}
            >
                {data?.items.map((value) => (
                    <Chip
                        key={value}
                        label={value}
                        selected={value === input.value}
                        onPress={() => input.onChange(value === input.value ? '' : value)}
                    />
                ))}
            </ScrollView>
        </Column>
    );
}
