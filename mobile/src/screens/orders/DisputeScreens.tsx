import { OrderTask } from '../../components/orders/OrderTask';
import { StatementForm } from '../../components/orders/StatementForm';
import type { ScreenProps } from '../../navigation/types';

export function OpenDisputeScreen({ route }: ScreenProps<'OpenDispute'>) {
    return <OrderTask orderId={route.params.orderId} step="open_dispute" form={StatementForm} />;
}

export function AddStatementScreen({ route }: ScreenProps<'AddStatement'>) {
    return <OrderTask orderId={route.params.orderId} step="add_statement" form={StatementForm} />;
}
