import { useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import type { Option } from '../../utils/text';
import { Touch } from './Button';
import { RadioRow, type ChoiceProps } from './Choices';
import { Field, type FieldProps } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Icon, Text } from './Text';
import { TextField, useInputStyles } from './TextField';

const SEARCH_FROM = 16;

type Searchable<Value> = Option<Value> & { alsoKnownAs?: string };

export interface PickerProps<Value> extends ChoiceProps<Value>, FieldProps {
    options: readonly Searchable<Value>[];
    placeholder?: string;
}

const fold = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();

/** Whole names and codes first, then names that start with the text, then those that hold it. */
function matching<Value>(options: readonly Searchable<Value>[], typed: string) {
    const text = fold(typed);
    if (!text) return options;
    const exact = options.filter(({ value, alsoKnownAs = '' }) =>
        fold(`${value},${alsoKnownAs}`).split(',').includes(text)
    );
    const starting = options.filter(({ label }) => fold(label).startsWith(text));
    const holding = options.filter(({ label, alsoKnownAs = '' }) => fold(`${label},${alsoKnownAs}`).includes(text));
    return [...new Set([...exact, ...starting, ...holding])];
}

/** One of many options, chosen in a sheet. Long lists gain a search box. */
export function Picker<Value>({ options, value, onChange, placeholder = 'Choose', ...field }: PickerProps<Value>) {
    const styles = useInputStyles();
    const [search, setSearch] = useState<string | null>(null);
    const chosen = options.find((option) => option.value === value);
    const searchable = options.length >= SEARCH_FROM;

    const open = () => {
        Keyboard.dismiss();
        setSearch('');
    };
    const row = (option: Option<Value>) => (
        <RadioRow
            key={option.label}
            label={option.label}
            checked={option === chosen}
            onPress={() => {
                setSearch(null);
                onChange(option.value);
            }}
        />
    );

    return (
        <Field {...field}>
            <Touch
                label={`${field.label}: ${chosen?.label ?? placeholder}`}
                onPress={open}
                style={[styles.box, Boolean(field.error) && styles.faulty]}
            >
                <Text numberOfLines={1} style={styles.input}>
                    <Text color={chosen ? 'text' : 'muted'}>{chosen?.label ?? placeholder}</Text>
                </Text>
                <View style={styles.suffix}>
                    <Icon name="chevron-down" size={SIZE.iconSmall} />
                </View>
            </Touch>
            {search !== null && (
                <Sheet title={field.label} tall={searchable} onClose={() => setSearch(null)}>
                    {searchable ? (
                        <Column gap="sm" grow style={{ paddingHorizontal: SPACE.md }}>
                            <TextField label="Find in the list" kind="name" value={search} onChange={setSearch} />
                            <FlatList
                                data={matching(options, search)}
                                renderItem={({ item }) => row(item)}
                                keyExtractor={(option) => option.label}
                                initialNumToRender={20}
                                keyboardShouldPersistTaps="handled"
                                ListEmptyComponent={<Text color="muted">Nothing matches. Try fewer letters.</Text>}
                            />
                        </Column>
                    ) : (
                        <Column gap="none">{options.map(row)}</Column>
                    )}
                </Sheet>
            )}
        </Field>
    );
}
