import {
    addressErrors,
    LIMITS,
    type Address,
    type AddressInput,
    type Page,
    type PageQuery,
    type PostalAddress
} from '@vintage-parts/contract';
import {
    assertValid,
    invalid,
    newestFirst,
    notFound,
    transact,
    withoutSeq,
    type Context,
    type Reader
} from '../kernel';
import { lockAccount } from './users';

const ownAddresses = ({ db }: Reader, userId: string) =>
    db.selectFrom('addresses').selectAll().where('user_id', '=', userId);

export const listAddresses = (ctx: Reader, userId: string, page: PageQuery): Promise<Page<Address>> =>
    newestFirst(ownAddresses(ctx, userId), page);

/** A copy of one of the user's addresses. */
export async function readAddress(ctx: Reader, userId: string, addressId: string): Promise<PostalAddress> {
    const { id, seq, user_id, ...address } = await ownAddresses(ctx, userId)
        .where('id', '=', addressId)
        .executeTakeFirstOrThrow(() => notFound('address'));
    return address;
}

export function addAddress(ctx: Context, userId: string, input: AddressInput): Promise<Address> {
    assertValid(addressErrors(input));
    return transact(ctx, async (tx) => {
        await lockAccount(tx, userId, 'update');
        if ((await ownAddresses(tx, userId).execute()).length >= LIMITS.addresses) {
            throw invalid({ line1: `You can keep ${LIMITS.addresses} addresses. Delete one first.` });
        }
        const insert = tx.db.insertInto('addresses').values({ ...input, user_id: userId });
        return withoutSeq(await insert.returningAll().executeTakeFirstOrThrow());
    });
}

export function editAddress(ctx: Context, userId: string, id: string, edit: Partial<AddressInput>): Promise<Address> {
    return transact(ctx, async (tx) => {
        await lockAccount(tx, userId, 'update');
        const address = { ...(await readAddress(tx, userId, id)), ...edit };
        assertValid(addressErrors(address));
        await tx.db.updateTable('addresses').set(address).where('id', '=', id).execute();
        return { ...address, id, user_id: userId };
    });
}

export async function deleteAddress({ db }: Reader, userId: string, id: string): Promise<void> {
    await db
        .deleteFrom('addresses')
        .where('id', '=', id)
        .where('user_id', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('address'));
}
