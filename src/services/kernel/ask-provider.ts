import { withinDeadline } from '../../providers/deadline';
import type { Context } from './context';
import { Refusal } from './errors';

/** Waits for a provider while a user waits for us. No answer becomes a refusal that invites a retry. */
export const askProvider = <Result>({ log }: Context, name: string, call: Promise<Result>): Promise<Result> =>
    withinDeadline(call).catch((err) => {
        log.warn({ err }, `The ${name} did not answer`);
        throw new Refusal('unavailable', `The ${name} is not answering. Try again in a moment.`);
    });
