import { EmptyState, Screen } from '../../components/kit';

export function OrdersScreen() {
    return (
        <Screen>
            <EmptyState icon="cube-outline" title="Nothing here yet" />
        </Screen>
    );
}
