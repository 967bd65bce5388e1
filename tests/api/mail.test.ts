import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../../src/providers/mailer';
import { startTestServer } from '../support/test-server';

const received = [];
let down = false;
const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(down ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('gone@') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
        const { from, subject, text } = await simpleParser(stream);
        received.push({
            to: envelope.rcptTo.map(({ address }) => address).join(),
            from: from.value[0].address,
            subject,
            text
        });
        done();
    }
});

let server, market;
beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    ({ market } = server = await startTestServer());
    server.ctx.mailer = smtpMailer(
        `smtp://127.0.0.1:${smtp.server.address().port}`,
        'Vintage Parts <mail@example.com>'
    );
});
afterAll(() => Promise.all([server.stop(), new Promise((closed) => smtp.close(closed))]));

const askForLink = (email) => market.call(null, 'POST /auth/magic-link', { email });
const mailTo = (email) => received.filter(({ to }) => to === email);
const redeem = ({ text }) => market.call(null, 'POST /auth/magic-link/redeem', { token: text.match(/token=(\S+)/)[1] });

test('a sign-in link arrives over SMTP and works, though another address is refused', async () => {
    await askForLink('gone@example.com');
    await askForLink('rider@example.com');
    await market.advance(0);
    expect(received).toMatchObject([
        { to: 'rider@example.com', from: 'mail@example.com', text: expect.stringContaining(server.url) }
    ]);
    expect((await redeem(received[0])).user.email).toBe('rider@example.com');
});

test('a reviewer’s words arrive as they were written', async () => {
    const { user } = await market.seller();
    const reason = 'Zündapp 部品 <b>fake</b>\n.\nSubject: second line';
    await market.call(await market.reviewer(), `POST /review/sellers/${user.id}/revoke`, { reason });
    await market.advance(0);
    expect(mailTo(user.email)).toContainEqual(
        expect.objectContaining({ subject: 'You can no longer sell', text: expect.stringContaining(reason) })
    );
});

test('an outage blocks no order, and each mail arrives once afterwards', async () => {
    down = true;
    const { seller, order } = await market.order('paid_in_escrow');
    await askForLink('patient@example.com');
    await market.advance(2);
    expect(order.status).toBe('paid_in_escrow');
    expect([...mailTo(seller.user.email), ...mailTo('patient@example.com')]).toEqual([]);

    down = false;
    await market.advance(0.2);
    const links = mailTo('patient@example.com');
    expect((await redeem(links[0])).user.email).toBe('patient@example.com');
    await market.advance(1);
    expect(mailTo('patient@example.com')).toHaveLength(1);
    expect(mailTo(seller.user.email).filter(({ text }) => text.includes(`/orders/${order.id}`))).toHaveLength(1);
});
