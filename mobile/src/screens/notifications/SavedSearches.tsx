import { useNavigation } from '@react-navigation/native';
import type { SearchFilters } from '@vintage-parts/contract';
import { Card, Column, ErrorNotice, IconButton, Inline, List, Row } from '../../components/kit';
import { useToast } from '../../contexts/feedback';
import { useCommand } from '../../hooks/useCommand';
import { usePagedList } from '../../hooks/usePagedList';
import { useFilters } from '../../hooks/useSearch';
import { savedSearches } from '../../services/catalogue';
import { formatDate } from '../../utils/dates';
import { describeSearch } from '../../utils/filters';
import { withUnbrokenRanges } from '../../utils/text';

export function SavedSearches() {
    const navigation = useNavigation();
    const toast = useToast();
    const [, setFilters] = useFilters();
    const list = usePagedList('saved searches', savedSearches.list);
    const remove = useCommand(async (id: string) => {
        await savedSearches.remove(id);
        await list.reload();
        toast('Saved search deleted');
    });
    const toSearch = () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
    const run = (filters: SearchFilters) => {
        setFilters(filters);
        toSearch();
    };
    return (
        <List
            list={list}
            header={<ErrorNotice error={remove.error} />}
            empty={{
                icon: 'bookmark-outline',
                title: 'No saved searches',
                message: 'Save a search, and we will tell you when a matching part is listed.',
                action: { label: 'Search for a part', onPress: toSearch }
            }}
            renderItem={({ id, filters, created_at }) => (
                <Card>
                    <Inline>
                        <Column grow>
                            <Row
                                title={withUnbrokenRanges(describeSearch(filters))}
                                detail={`Saved ${formatDate(created_at)}`}
                                onPress={() => run(filters)}
                            />
                        </Column>
                        <IconButton
                            label={`Delete ${describeSearch(filters)}`}
                            icon="trash-outline"
                            color="muted"
                            onPress={() => remove.run(id)}
                        />
                    </Inline>
                </Card>
            )}
        />
    );
}
