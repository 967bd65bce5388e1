import { countryName, type SellerSummary } from '@vintage-parts/contract';
import { formatRating } from '../../utils/text';
import { Card, Inline, Row, Stars, StatusChip, Text } from '../kit';

export function SellerCard({ seller }: { seller: SellerSummary }) {
    return (
        <Card>
            <Row icon="storefront-outline" title={seller.name} detail={seller.country && countryName(seller.country)} />
            <Inline wrap spread>
                <Inline>
                    {seller.rating !== null && <Stars value={seller.rating} />}
                    <Text variant="small" color="muted">
                        {formatRating(seller)}
                    </Text>
                </Inline>
                {seller.vetted && <StatusChip label="Vetted seller" tone="warning" icon="ribbon" />}
            </Inline>
        </Card>
    );
}
