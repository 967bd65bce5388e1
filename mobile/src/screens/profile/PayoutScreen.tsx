import { formatMoney, payoutErrors } from '@vintage-parts/contract';
import { Card, Fact, LoadedScreen, Row, Section, Text, TextField } from '../../components/kit';
import { SaveScreen } from '../../components/profile/SaveScreen';
import { useForm } from '../../hooks/useForm';
import { useResource } from '../../hooks/useResource';
import { account } from '../../services/accounts';

export function PayoutScreen() {
    const payout = useResource('payout', account.payout);
    const form = useForm({
        initial: { account_holder: '', account_number: '', bank_code: '' },
        validate: payoutErrors,
        onSubmit: account.setPayout
    });
    return (
        <LoadedScreen resource={payout}>
            {({ last4, owed }) => (
                <SaveScreen form={form} subject="payout details">
                    <Card>
                        <Row
                            icon="wallet-outline"
                            title={last4 ? `Account ending in ${last4}` : 'No account yet'}
                            detail={
                                last4
                                    ? 'Money released from escrow is paid here.'
                                    : 'Money released from escrow waits until you add one.'
                            }
                        />
                        {owed.map(({ currency, amount_cents }) => (
                            <Fact key={currency} label="Owed to you" value={formatMoney(amount_cents, currency)} />
                        ))}
                    </Card>
                    <Section title={last4 ? 'Change the account' : 'Add an account'}>
                        <Text variant="small" color="muted">
                            These details go to the payment provider. We keep only the last four characters.
                        </Text>
                    </Section>
                    <TextField label="Account holder" kind="name" {...form.field('account_holder')} />
                    <TextField label="IBAN or account number" kind="code" {...form.field('account_number')} />
                    <TextField
                        label="Bank code"
                        optional
                        kind="code"
                        hint="BIC, sort code or routing number."
                        {...form.field('bank_code')}
                    />
                </SaveScreen>
            )}
        </LoadedScreen>
    );
}
