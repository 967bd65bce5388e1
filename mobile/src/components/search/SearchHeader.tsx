import { useNavigation } from '@react-navigation/native';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useStored } from '../../hooks/useStored';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { joined } from '../../utils/text';
import { Column, Icon, IconButton, Inline, Spinner, Text, useInputStyles } from '../kit';

interface Props {
    query: string;
    onChange(query: string): void;
    searching: boolean;
}

export function SearchHeader({ query, onChange, searching }: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const [unread = 0] = useStored<number>('unread');
    return (
        <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
            <Column gap="xs" style={styles.column}>
                <Inline>
                    <Text role="heading" variant="title" color="onBrand" grow>
                        Vintage Parts
                    </Text>
                    <IconButton
                        label={joined(['Saved searches and notifications', unread > 0 && `${unread} unread`], ', ')}
                        icon="notifications-outline"
                        color="onBrand"
                        badge={unread}
                        onPress={() => navigation.navigate('Notifications')}
                    />
                </Inline>
                <Inline gap="none" style={styles.box}>
                    <View style={styles.lead}>
                        {searching ? <Spinner label="Searching" /> : <Icon name="search" />}
                    </View>
                    <TextInput
                        role="searchbox"
                        aria-label="Search parts"
                        placeholder="Part, model or part number"
                        placeholderTextColor={useColors().muted}
                        value={query}
                        onChangeText={onChange}
                        autoCapitalize="none"
                        autoCorrect={false}
                        autoComplete="off"
                        enterKeyHint="search"
                        style={[useInputStyles().input, styles.input]}
                    />
                    {query !== '' && (
                        <IconButton
                            label="Clear the search"
                            icon="close-circle"
                            color="muted"
                            onPress={() => onChange('')}
                        />
                    )}
                </Inline>
            </Column>
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    header: { paddingBottom: SPACE.md, backgroundColor: colors.header },
    column: { width: '100%', maxWidth: SIZE.readable, alignSelf: 'center', paddingHorizontal: SPACE.md },
    box: { minHeight: SIZE.control, borderRadius: RADIUS.card, backgroundColor: colors.surface },
    lead: { width: SIZE.touch, alignItems: 'center' },
    input: { paddingLeft: 0 }
}));
