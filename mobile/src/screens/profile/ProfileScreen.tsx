import { EmptyState, Screen } from '../../components/kit';

export function ProfileScreen() {
    return (
        <Screen>
            <EmptyState icon="person" title="Nothing here yet" />
        </Screen>
    );
}
