import { CATEGORY_LABELS, type SearchFilters } from '@vintage-parts/contract';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { describeFilters } from '../../utils/filters';
import { optionsOf } from '../../utils/text';
import { Chip, Inline } from '../kit';

const CATEGORIES = optionsOf(CATEGORY_LABELS);

interface Props {
    filters: SearchFilters;
    onChange(filters: SearchFilters): void;
    onOpenSheet(): void;
}

/** The filters in force, each removable, and then the categories as a way in. */
export function FilterChips({ filters, onChange, onOpenSheet }: Props) {
    const active = describeFilters(filters);
    const row = useRef<ScrollView>(null);
    useEffect(() => row.current?.scrollTo({ x: 0 }), [active.length]);
    return (
        <Inline style={styles.bar}>
            <Chip
                label={active.length ? `Filters · ${active.length}` : 'Filters'}
                spokenLabel="Filter and sort"
                icon="options-outline"
                onPress={onOpenSheet}
            />
            <ScrollView
                ref={row}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.row}
            >
                {active.map(({ name, label, without }) => (
                    <Chip
                        key={name}
                        label={label}
                        spokenLabel={`Remove filter: ${label}`}
                        icon="close"
                        selected
                        onPress={() => onChange(without)}
                    />
                ))}
                {!filters.category &&
                    CATEGORIES.map(({ value, label }) => (
                        <Chip
                            key={value}
                            label={label}
                            spokenLabel={`Category: ${label}`}
                            onPress={() => onChange({ ...filters, category: value })}
                        />
                    ))}
            </ScrollView>
        </Inline>
    );
}

const styles = StyleSheet.create({
    bar: { paddingLeft: SPACE.md, paddingTop: SPACE.sm },
    row: { gap: SPACE.sm, paddingRight: SPACE.md }
});
