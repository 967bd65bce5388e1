import { EmptyState, Screen } from '../../components/kit';

export function ReviewScreen() {
    return (
        <Screen>
            <EmptyState icon="shield-checkmark-outline" title="Nothing here yet" />
        </Screen>
    );
}
