import type { Parcel } from '@vintage-parts/contract';
import { useDebounced } from '../../hooks/useDebounced';
import { useResource } from '../../hooks/useResource';
import { ownListings } from '../../services/selling';
import { NO_FORWARDER } from '../../utils/listingWarnings';
import { Notice } from '../kit';

/** Warns, while the seller types, of a parcel that the forwarders will not take everywhere. */
export function CoverageNotice({ parcel }: { parcel: Parcel }) {
    const settled = useDebounced(JSON.stringify(parcel), 400);
    const { data } = useResource(settled, () => ownListings.coverage(parcel));
    if (!data || (data.domestic && data.international)) return null;
    if (!data.domestic && !data.international) {
        return <Notice tone="warning" title="Too large or heavy to ship" message={NO_FORWARDER} />;
    }
    const reach = data.domestic ? 'within your own country' : 'abroad';
    return <Notice message={`The forwarders carry a parcel of this weight and size only ${reach}.`} />;
}
