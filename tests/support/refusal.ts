/** What `market.attempt` gives for a refusal, to be used with `toMatchObject`. */
export const refusal = (status, code, details = {}) => ({ status, body: { error: { code, ...details } } });

/** A refusal of this field. */
export const invalidField = (name) => refusal(422, 'invalid', { fields: { [name]: expect.any(String) } });
