/** A reply that is JSON already. */
export class JsonText<Reply> {
    declare private readonly reply: Reply;

    constructor(readonly text: string) {}
}

/** A page whose items are stored as JSON, which then need not be parsed only to be written again. */
export const jsonWithItems = <Reply>(items: string[], rest: Omit<Reply, 'items'>): JsonText<Reply> =>
    new JsonText(`{"items":[${items.join()}],${JSON.stringify(rest).slice(1)}`);
