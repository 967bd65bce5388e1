import { EmptyState, Screen } from '../../components/kit';

export function MyListingsScreen() {
    return (
        <Screen>
            <EmptyState icon="pricetags-outline" title="Nothing here yet" />
        </Screen>
    );
}
