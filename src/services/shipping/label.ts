import { countryName } from '@vintage-parts/contract';
import { readAccount } from '../accounts';
import { html, htmlPage, notFound, type Reader } from '../kernel';
import { isOpen, readOrder } from '../orders';
import { sellerSummary } from '../sellers';

/** A page to print and stick on the box. It does not name the part, which would invite theft. */
export async function addressLabel(ctx: Reader, orderId: string): Promise<string> {
    const order = await readOrder(ctx, orderId);
    if (!order.address || !isOpen(order.status)) throw notFound('label');
    const seller = sellerSummary(await readAccount(ctx, order.seller_id));
    const { name, line1, line2, city, region, postcode, country, phone } = order.address;
    const lines = [
        line1,
        line2,
        [city, region, postcode].filter(Boolean).join(' '),
        countryName(country).toUpperCase(),
        phone
    ];
    return htmlPage(
        'Address label',
        html`<section>
                <p>From ${seller.name}, ${countryName(order.ships_from)}</p>
                <hr />
                <h1>${name}</h1>
                ${lines.flatMap((line) => (line ? [html`<p class="large">${line}</p>`] : []))}
                <hr />
                <p>${order.carrier} ${order.tracking_number ?? ''}</p>
                <p>Order ${order.id}</p>
            </section>
            <p class="screen">Print this page, and fix the label to the top of the sealed box.</p>`
    );
}
