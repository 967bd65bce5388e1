import { EmptyState, Screen } from '../../components/kit';

export function SearchScreen() {
    return (
        <Screen>
            <EmptyState icon="search" title="Nothing here yet" />
        </Screen>
    );
}
