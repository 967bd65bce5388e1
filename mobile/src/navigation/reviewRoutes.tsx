import type { Queue } from '@vintage-parts/contract';
import { DecisionsScreen } from '../screens/review/DecisionsScreen';
import { ReviewCaseScreen } from '../screens/review/ReviewCaseScreen';
import { TakeDownScreen } from '../screens/review/TakeDownScreen';
import { Stack } from './Stack';

const CASE_TITLES: Record<Queue, string> = {
    applications: 'Review application',
    listings: 'Review listing',
    checks: 'Review check',
    disputes: 'Review dispute'
};

export const reviewRoutes = (
    <Stack.Group>
        <Stack.Screen
            name="ReviewCase"
            component={ReviewCaseScreen}
            options={({ route }) => ({ title: CASE_TITLES[route.params.queue] })}
        />
        <Stack.Screen name="Decisions" component={DecisionsScreen} options={{ title: 'Log of decisions' }} />
        <Stack.Screen name="TakeDown" component={TakeDownScreen} options={{ title: 'Take down listing' }} />
    </Stack.Group>
);
