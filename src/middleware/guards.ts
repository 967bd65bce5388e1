import type { OrderParty } from '@vintage-parts/contract';
import { signedOut, type Actor } from '../services/accounts';
import { Refusal, type Context } from '../services/kernel';
import { readOrder, requireParty } from '../services/orders';
import { assertApprovedSeller } from '../services/sellers';

/** Who may make a call. A guard's refusal comes before any fault in a field. */
export interface Guard<Who> {
    /** Shown in the API reference. Null when no token is needed. */
    audience: string | null;
    admit(actor: Actor | null): Who;
    /** The service's own check of the record in the path, for a call whose fields keep it from reaching the service. */
    admitTo?(ctx: Context, actor: Who, params: Record<string, string>): Promise<unknown>;
}

export const anyone: Guard<Actor | null> = { audience: null, admit: (actor) => actor };

function requireActor(actor: Actor | null): Actor {
    if (!actor) throw signedOut();
    return actor;
}

export const signedIn: Guard<Actor> = { audience: 'Anyone signed in', admit: requireActor };

export const approvedSeller: Guard<Actor> = {
    audience: 'Approved sellers',
    admit: (actor) => assertApprovedSeller(requireActor(actor))
};

export const reviewer: Guard<Actor> = {
    audience: 'Reviewers',
    admit(actor) {
        if (!requireActor(actor).is_reviewer) throw new Refusal('forbidden', 'Only reviewers can do this.');
        return requireActor(actor);
    }
};

const partyTo = (...parties: OrderParty[]): Guard<Actor> => ({
    audience: `The order's ${parties.join(' or ')}`,
    admit: requireActor,
    admitTo: async (ctx, actor, { id = '' }) => requireParty(await readOrder(ctx, id), actor, parties)
});

export const orderBuyer = partyTo('buyer');
export const orderSeller = partyTo('seller');
export const orderParty = partyTo('buyer', 'seller');
