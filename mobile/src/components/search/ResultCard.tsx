import {
    approximateMoney,
    CONDITION_LABELS,
    countryName,
    formatMoney,
    type ExchangeRates,
    type SearchCard
} from '@vintage-parts/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { formatYears, joined, unbroken } from '../../utils/text';
import { Card, Column, Inline, Photo, Text } from '../kit';

interface Props {
    card: SearchCard;
    rates: ExchangeRates;
    ownCurrency: string;
    onOpen(id: string): void;
}

export const ResultCard = memo(function ResultCard({ card, rates, ownCurrency, onOpen }: Props) {
    const price = formatMoney(card.price_cents, card.currency);
    const about = approximateMoney(card.price_cents, card.currency, ownCurrency, rates);
    const condition = CONDITION_LABELS[card.condition];
    const country = countryName(card.seller_country);
    // The years come first: the title seldom has them, and a narrow card cuts this line short.
    const others = card.also_fits.length;
    const fitment = joined(
        [formatYears(card.year_from, card.year_to), card.make, card.model, others > 0 && `+${others}`],
        ' '
    );
    return (
        <Card
            label={joined([card.title, price, about, condition, country], ', ')}
            onPress={() => onOpen(card.id)}
            style={styles.card}
        >
            <Photo url={card.photo_url} style={styles.photo} />
            <Column gap="xs" grow style={styles.text}>
                <Column gap="none">
                    <Text variant="strong" numberOfLines={3}>
                        {card.title}
                    </Text>
                    <Text variant="small" color="muted" numberOfLines={1}>
                        {fitment}
                    </Text>
                </Column>
                <Column gap="none">
                    <Inline wrap gap="none" align="baseline">
                        <Text variant="heading" color="brand" style={styles.price}>
                            {price}
                        </Text>
                        {about && (
                            <Text variant="small" color="muted">
                                {about}
                            </Text>
                        )}
                    </Inline>
                    <Text variant="caption" color="muted" numberOfLines={2}>
                        {joined([condition, unbroken(country)])}
                    </Text>
                </Column>
            </Column>
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: SPACE.sm + SPACE.xs, padding: SPACE.sm },
    photo: { width: '34%', maxWidth: SIZE.tile + SPACE.lg, aspectRatio: 1, alignSelf: 'flex-start' },
    text: { justifyContent: 'space-between', paddingVertical: 2 },
    price: { marginRight: SPACE.sm }
});
