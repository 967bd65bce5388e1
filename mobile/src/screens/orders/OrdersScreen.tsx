import type { OrderParty, OrderSummary } from '@vintage-parts/contract';
import { Column, List, Screen, Segments, Text } from '../../components/kit';
import { OrderCard } from '../../components/orders/OrderCard';
import { SPACE } from '../../constants/theme';
import { ORDER_POLL_MS } from '../../hooks/useOrder';
import { usePagedList } from '../../hooks/usePagedList';
import type { TabProps } from '../../navigation/types';
import { orders } from '../../services/orders';

const SIDES = {
    buyer: {
        name: 'Buying',
        message: 'Parts that you buy show here, from payment to delivery.',
        label: 'Find a part',
        screen: 'Search'
    },
    seller: {
        name: 'Selling',
        message: 'A sale shows here as soon as its buyer has paid.',
        label: 'Go to my listings',
        screen: 'MyListings'
    }
} as const;

const useOrderList = (role: OrderParty) =>
    usePagedList(`orders ${role}`, (cursor) => orders.list(role, cursor), { pollMs: 3 * ORDER_POLL_MS });

/** The server lists the orders that wait for the user first. Each group's first order carries its heading. */
function headingAbove(order: OrderSummary, all: OrderSummary[] = []) {
    if (!all[0]?.needs_action) return null;
    if (order === all[0]) return 'Waiting for you';
    return order === all.find(({ needs_action }) => !needs_action) ? 'Everything else' : null;
}

export function OrdersScreen({ navigation, route }: TabProps<'Orders'>) {
    const role = route.params?.role === 'seller' ? 'seller' : 'buyer';
    const lists = { buyer: useOrderList('buyer'), seller: useOrderList('seller') };
    const { message, label, screen } = SIDES[role];

    const options = (['buyer', 'seller'] as const).map((value) => {
        const { items = [], hasMore } = lists[value];
        const waiting = items.filter((order) => order.needs_action).length;
        const count = waiting ? ` (${waiting}${hasMore && waiting === items.length ? '+' : ''})` : '';
        return { value, label: SIDES[value].name + count };
    });

    return (
        <Screen
            scroll={false}
            header={
                <Segments<OrderParty>
                    label="Your side of the order"
                    options={options}
                    value={role}
                    onChange={(role) => navigation.setParams({ role })}
                />
            }
        >
            <List
                list={lists[role]}
                subject={role}
                empty={{
                    icon: 'cube-outline',
                    title: 'No orders yet',
                    message,
                    action: { label, onPress: () => navigation.navigate(screen) }
                }}
                renderItem={(order) => {
                    const heading = headingAbove(order, lists[role].items);
                    return (
                        <Column gap="sm">
                            {heading && (
                                <Text
                                    role="heading"
                                    aria-level={2}
                                    variant="label"
                                    color="muted"
                                    style={!order.needs_action && { marginTop: SPACE.sm }}
                                >
                                    {heading}
                                </Text>
                            )}
                            <OrderCard
                                order={order}
                                onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
                            />
                        </Column>
                    );
                }}
            />
        </Screen>
    );
}
