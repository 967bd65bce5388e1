import { Screen, Segments } from '../../components/kit';
import type { ScreenProps } from '../../navigation/types';
import { optionsOf } from '../../utils/text';
import { Inbox } from './Inbox';
import { SavedSearches } from './SavedSearches';

const VIEWS = optionsOf({ inbox: 'Inbox', searches: 'Saved searches' });

export function NotificationsScreen({ navigation, route }: ScreenProps<'Notifications'>) {
    const view = route.params?.view ?? 'inbox';
    return (
        <Screen
            scroll={false}
            header={
                <Segments
                    label="Show"
                    options={VIEWS}
                    value={view}
                    onChange={(next) => navigation.setParams({ view: next })}
                />
            }
        >
            {view === 'searches' ? <SavedSearches /> : <Inbox />}
        </Screen>
    );
}
