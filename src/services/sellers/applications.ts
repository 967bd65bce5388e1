import { applicationErrors, type ApplicationInput, type SellerApplication } from '@vintage-parts/contract';
import type { Row } from '../../config/tables';
import { lockAccount } from '../accounts';
import { assertValid, notFound, Refusal, transact, withoutSeq, type Context, type Reader, type Tx } from '../kernel';
import { notify } from '../notifications';
import { attachUploads, storedFiles } from '../uploads';

type ApplicationRow = Row<'seller_applications'>;

export const toApplication = (ctx: Reader, row: ApplicationRow): SellerApplication => ({
    ...withoutSeq(row),
    documents: storedFiles(ctx, row.document_paths)
});

export function applyToSell(ctx: Context, userId: string, input: ApplicationInput): Promise<SellerApplication> {
    return transact(ctx, async (tx) => {
        const { seller_status } = await lockAccount(tx, userId, 'update');
        if (seller_status === 'pending')
            throw new Refusal('wrong_state', 'Your application is already with a reviewer.');
        if (seller_status === 'approved') throw new Refusal('wrong_state', 'You are already an approved seller.');
        assertValid(applicationErrors(input));
        await attachUploads(tx, userId, 'document', input.document_paths);
        await tx.db.updateTable('users').set({ seller_status: 'pending' }).where('id', '=', userId).execute();
        const application = await tx.db
            .insertInto('seller_applications')
            .values({ ...input, user_id: userId, created_at: tx.now })
            .returningAll()
            .executeTakeFirstOrThrow();
        return toApplication(tx, application);
    });
}

export const latestApplication = ({ db }: Reader, userId: string): Promise<ApplicationRow> =>
    db
        .selectFrom('seller_applications')
        .selectAll()
        .where('user_id', '=', userId)
        .orderBy('seq', 'desc')
        .limit(1)
        .executeTakeFirstOrThrow(() => notFound('application'));

export const readApplication = ({ db }: Reader, id: string): Promise<ApplicationRow> =>
    db
        .selectFrom('seller_applications')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('application'));

export interface Ruling {
    approved: boolean;
    reason: string | null;
    reviewerId: string;
}

/** Also revokes an approval. The caller holds the applicant's lock. */
export async function decideApplication(tx: Tx, application: ApplicationRow, ruling: Ruling): Promise<void> {
    const { id, user_id, business_name, country, version } = application;
    const status = ruling.approved ? 'approved' : 'rejected';
    await tx.db
        .updateTable('seller_applications')
        .set({ status, reason: ruling.reason, reviewed_by: ruling.reviewerId, version: version + 1 })
        .where('id', '=', id)
        .execute();
    await tx.db
        .updateTable('users')
        .set({ seller_status: status, ...(ruling.approved && { business_name, seller_country: country }) })
        .where('id', '=', user_id)
        .execute();

    const refusal =
        application.status === 'approved' ? 'You can no longer sell' : 'Your seller application was rejected';
    const words = ruling.approved
        ? {
              title: 'You are approved to sell',
              body: 'You can now list parts. A reviewer checks each listing before it goes on sale.'
          }
        : { title: refusal, body: `Reason: ${ruling.reason}` };
    await notify(tx, [{ user_id, kind: 'seller_update', email: true, ...words }]);
}
