// An operator's gateway module for tests. It moves no money, and its records are files that processes can share.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const fileOf = (key) => join(process.env.GATEWAY_RECORDS, key);
const lookUp = async (key) => (existsSync(fileOf(key)) ? JSON.parse(readFileSync(fileOf(key), 'utf8')) : null);

async function move({ key, amountCents, currency, token }) {
    const outcome =
        token === 'declined'
            ? { status: 'failed', reason: 'The card was declined.' }
            : { status: 'succeeded', reference: crypto.randomUUID(), amountCents, currency };
    if (!existsSync(fileOf(key))) writeFileSync(fileOf(key), JSON.stringify(outcome));
    return lookUp(key);
}

export default () => ({
    methods: [{ token: 'card', label: 'Card', description: 'Pay by card.' }],
    charge: move,
    refund: move,
    payout: move,
    lookUp,
    savePayoutAccount: async () => ({ reference: crypto.randomUUID() })
});
