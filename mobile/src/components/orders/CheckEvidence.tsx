import { formatParcel, type ShipmentCheck } from '@vintage-parts/contract';
import { SIZE } from '../../constants/theme';
import { formatDateTime } from '../../utils/dates';
import { Card, Column, Fact, Gallery } from '../kit';

/** A pre-shipment check's photos and measurements. */
export function CheckEvidence({ check }: { check: ShipmentCheck }) {
    return (
        <Card gap="md">
            <Gallery files={check.photos} size={SIZE.photo} />
            <Column gap="sm">
                <Fact label="Box" value={formatParcel(check)} />
                <Fact label="Submitted" value={formatDateTime(check.created_at)} />
            </Column>
        </Card>
    );
}
