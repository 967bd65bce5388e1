import { createTransport } from 'nodemailer';

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    send(mail: Mail): Promise<void>;
    /** Removes any copies kept of mail to this address, and of mail to anyone about these orders. */
    forget?(address: string, orderIds: string[]): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
    const transport = createTransport({
        url,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 20_000
    });
    return {
        async send({ to, subject, text }) {
            await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
        }
    };
}
