import type { Decision } from '@vintage-parts/contract';
import { Card, List, Screen } from '../../components/kit';
import { DecisionEntry, outcomeOf } from '../../components/review/DecisionEntry';
import { usePagedList } from '../../hooks/usePagedList';
import type { ScreenProps } from '../../navigation/types';
import { review } from '../../services/review';
import { formatDateTime } from '../../utils/dates';
import { joined } from '../../utils/text';

export function DecisionsScreen({ navigation }: ScreenProps<'Decisions'>) {
    const list = usePagedList('decisions', review.decisions);

    function renderDecision(decision: Decision) {
        const { queue, subject_id: id, subject_title, reason, reviewer_name, created_at } = decision;
        const entry = <DecisionEntry decision={decision} />;
        if (queue === 'sellers') return <Card>{entry}</Card>;
        const label = joined(
            [outcomeOf(decision), subject_title, reason, reviewer_name, formatDateTime(created_at)],
            ', '
        );
        return (
            <Card label={label} onPress={() => navigation.navigate('ReviewCase', { queue, id })}>
                {entry}
            </Card>
        );
    }

    return (
        <Screen scroll={false}>
            <List
                list={list}
                renderItem={renderDecision}
                empty={{
                    icon: 'reader-outline',
                    title: 'No decisions yet',
                    message: 'Each one is listed here with who made it, when and why.'
                }}
            />
        </Screen>
    );
}
