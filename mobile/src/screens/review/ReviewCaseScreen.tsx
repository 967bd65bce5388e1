import { Screen } from '../../components/kit';
import { CaseView } from '../../components/review/CaseView';
import type { ScreenProps } from '../../navigation/types';

export function ReviewCaseScreen({ navigation, route }: ScreenProps<'ReviewCase'>) {
    const { queue, id } = route.params;
    function openNext(nextId: string | undefined) {
        // The reviewer may have gone back while a slow decision was under way.
        if (!navigation.isFocused()) return;
        if (nextId) navigation.setParams({ id: nextId });
        else navigation.popTo('Tabs', { screen: 'Review', params: { queue } });
    }
    return <CaseView key={id} queue={queue} id={id} Frame={Screen} onNext={openNext} />;
}
