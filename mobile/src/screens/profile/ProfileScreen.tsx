import { useFocusEffect } from '@react-navigation/native';
import { countryName, SELLER_STATUS_LABELS, type SellerStatus } from '@vintage-parts/contract';
import { useCallback } from 'react';
import { SANDBOX_NOTE } from '../../components/auth/AuthLayout';
import { Card, Column, Divider, Inline, Notice, Row, Screen, Section, StatusChip, Text } from '../../components/kit';
import { LeavingButtons } from '../../components/profile/LeavingButtons';
import type { Tone } from '../../constants/theme';
import { useSession, useUser } from '../../contexts/SessionContext';
import { useMarketplace } from '../../hooks/useMarketplace';
import type { TabProps } from '../../navigation/types';
import { openOutside } from '../../services/outside';

const SELLER_TONES: Record<SellerStatus, Tone> = {
    none: 'neutral',
    pending: 'warning',
    approved: 'success',
    rejected: 'danger'
};

export function ProfileScreen({ navigation }: TabProps<'Profile'>) {
    const user = useUser();
    const { refresh } = useSession();
    const { info } = useMarketplace();

    useFocusEffect(useCallback(() => void refresh(), [refresh]));

    const status = user.seller_status;
    const support = info?.support_email;
    const inSandbox = info?.mode === 'sandbox';
    return (
        <Screen>
            <Column gap="xs">
                <Text role="heading" aria-level={2} variant="title">
                    {user.display_name}
                </Text>
                <Text color="muted">{user.email}</Text>
                {user.is_reviewer && <StatusChip label="Reviewer" tone="info" icon="shield-checkmark" />}
            </Column>
            <Card>
                <Row
                    icon="person-outline"
                    title="Name and country"
                    detail={user.country && countryName(user.country)}
                    onPress={() => navigation.navigate('EditProfile')}
                />
                <Divider />
                <Row icon="location-outline" title="Addresses" onPress={() => navigation.navigate('Addresses')} />
                <Divider />
                <Row
                    icon="key-outline"
                    title={user.needs_current_password ? 'Change password' : 'Set a password'}
                    onPress={() => navigation.navigate('Password')}
                />
                <Divider />
                <Row
                    icon="bookmark-outline"
                    title="Saved searches"
                    onPress={() => navigation.navigate('Notifications', { view: 'searches' })}
                />
            </Card>
            <Section title="Selling">
                <Card>
                    <Row
                        icon="storefront-outline"
                        title={status === 'none' ? 'Apply to sell' : 'Seller status'}
                        end={
                            status !== 'none' && (
                                <Inline>
                                    <StatusChip label={SELLER_STATUS_LABELS[status]} tone={SELLER_TONES[status]} />
                                </Inline>
                            )
                        }
                        onPress={() => navigation.navigate('SellerApplication')}
                    />
                    {status !== 'none' && (
                        <>
                            <Divider />
                            <Row
                                icon="wallet-outline"
                                title="Payout details"
                                onPress={() => navigation.navigate('Payout')}
                            />
                        </>
                    )}
                    <Divider />
                    <Row icon="star-outline" title="Ratings" onPress={() => navigation.navigate('Ratings')} />
                </Card>
            </Section>
            {support && (
                <Card>
                    <Row
                        icon="mail-outline"
                        title="Contact support"
                        detail={support}
                        onPress={() => openOutside(`mailto:${support}`)}
                    />
                </Card>
            )}
            {inSandbox && user.is_reviewer && (
                <Card>
                    <Row
                        icon="flask-outline"
                        title="Sandbox"
                        detail="The clock, tracking events and the mailbox"
                        onPress={() => navigation.navigate('Sandbox')}
                    />
                </Card>
            )}
            {inSandbox && <Notice icon="flask" message={SANDBOX_NOTE} />}
            <LeavingButtons />
        </Screen>
    );
}
