/** The path of the newest sign-in link that the sandbox has mailed to this address. */
export async function signInLink(market, email) {
    const reviewer = await market.reviewer();
    // This finishes all work that is due, mail included.
    await market.advance(0);
    const { items } = await market.call(reviewer, `GET /sandbox/mail?to=${encodeURIComponent(email)}`);
    return items
        .map(({ text }) => text)
        .join('')
        .match(/\/sign-in\?\S+/)[0];
}
