/**
 * Wraps the sandbox's gateway. `faultFor(kind, orderId)` names what goes wrong with each call, if anything:
 * `unreachable` never arrives, `lost` arrives but gets no reply, `late` arrives at `deliverLate`, `refused` fails for good.
 */
export function faultyGateway(real, faultFor) {
    const orderOfKey = new Map();
    const refused = new Set();
    const late = [];
    const refusal = { status: 'failed', reason: 'The account is closed.' };
    const send = (kind) => async (request) => {
        const fault = faultFor(kind, request.orderId);
        if (fault === 'refused' && !orderOfKey.has(request.key)) refused.add(request.key);
        orderOfKey.set(request.key, request.orderId);
        if (refused.has(request.key)) return refusal;
        if (fault === 'late') late.push(() => real[kind](request));
        if (fault === 'lost') await real[kind](request);
        if (['unreachable', 'lost', 'late'].includes(fault)) throw new Error('The connection was reset.');
        return real[kind](request);
    };
    return Object.assign(Object.create(real), {
        charge: send('charge'),
        refund: send('refund'),
        payout: send('payout'),
        async lookUp(key) {
            if (faultFor('lookUp', orderOfKey.get(key)) === 'unreachable') throw new Error('The connection was reset.');
            return refused.has(key) ? refusal : real.lookUp(key);
        },
        deliverLate: () => Promise.all(late.splice(0).map((arrive) => arrive()))
    });
}
