import { Card, Inline, List, Screen, Stars, Text } from '../../components/kit';
import { SellerCard } from '../../components/listing/SellerCard';
import { usePagedList } from '../../hooks/usePagedList';
import { account } from '../../services/accounts';
import { formatDate } from '../../utils/dates';

export function RatingsScreen() {
    const list = usePagedList('ratings', account.ratings);
    const seller = list.firstPage?.seller;
    return (
        <Screen scroll={false}>
            <List
                list={list}
                header={seller && seller.rating !== null && <SellerCard seller={seller} />}
                empty={{
                    icon: 'star-outline',
                    title: 'No ratings yet',
                    message: 'A buyer can rate you once an order that you sold is completed.'
                }}
                renderItem={({ stars, comment, created_at }) => (
                    <Card>
                        <Inline spread>
                            <Stars value={stars} />
                            <Text variant="small" color="muted">
                                {formatDate(created_at)}
                            </Text>
                        </Inline>
                        {comment ? <Text>{comment}</Text> : null}
                    </Card>
                )}
            />
        </Screen>
    );
}
