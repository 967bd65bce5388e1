import { emailFault, type ServerMode } from '@vintage-parts/contract';
import { z } from 'zod';
import { packagePath } from './paths';
import { SetupError } from './setup-error';

export interface Settings {
    mode: ServerMode;
    /** Where people reach the server, without a trailing slash. Links in mail start with it. */
    publicUrl: string;
    supportEmail: string | null;
    webBuildDir: string;
    /** How many proxies stand between the internet and the server. */
    trustedProxies: number;
    rateLimited: boolean;
    /** bcrypt's work factor. */
    passwordCost: number;
}

export interface SandboxOptions {
    port: number;
    host: string;
    data: string;
    empty?: boolean;
    rateLimit: boolean;
}

export const SANDBOX_DEFAULTS: SandboxOptions = { port: 3000, host: '127.0.0.1', data: '.sandbox', rateLimit: true };

const text = (what: string) => z.string(`is missing: ${what}`);
const url = (protocol: RegExp, what: string) => text(what).pipe(z.url({ protocol, error: `must be ${what}` }));
const wholeNumber = (min: number, max: number) => {
    const error = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const databaseUrl = text('a PostgreSQL URL').regex(/^postgres(ql)?:\/\//, 'must start with postgres://');
const publicUrl = url(/^https?$/, 'the http(s) address that people open')
    .refine((address) => !URL.canParse(address) || new URL(address).pathname === '/', 'must have no path')
    .transform((address) => new URL(address).origin);

const common = z.object({
    DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
    SUPPORT_EMAIL: z
        .string()
        .refine((email) => !emailFault(email), 'must be an email address')
        .optional(),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    WEB_BUILD_DIR: z.string().default(packagePath('dist', 'web')),
    LOG_LEVEL: z
        .string()
        .toLowerCase()
        .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
        .optional()
});

export const SANDBOX_ENVIRONMENT = common.extend({
    DATABASE_URL: databaseUrl.optional(),
    PUBLIC_URL: publicUrl.optional(),
    RATE_CARDS_FILE: z.string().default(packagePath('data', 'rate-cards.json')),
    EXCHANGE_RATES_FILE: z.string().default(packagePath('data', 'exchange-rates.json')),
    SANDBOX_PASSWORD: z.string().optional()
});

export const LIVE_ENVIRONMENT = common.extend({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    GATEWAY_MODULE: text('the path of your payment gateway module'),
    FORWARDER_MODULE: text('the path of your forwarder module'),
    RATE_CARDS_FILE: text('the path of your rate cards'),
    EXCHANGE_RATES_FILE: text('the path of your exchange rates'),
    SMTP_URL: url(/^smtps?$/, 'an smtp:// or smtps:// URL'),
    MAIL_FROM: z
        .string()
        .refine((from) => !emailFault(/<(.*)>$/.exec(from)?.[1] ?? from), 'must be an address, or Name <address>')
        .optional(),
    FILES_DIR: z.string().default('files'),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(1, 65535).default(3000)
});

/** Reads settings from the environment, where a blank value counts as unset, and names every one at fault. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema, env = process.env): z.output<Schema> {
    const values = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
    const result = schema.safeParse(Object.fromEntries(values));
    if (result.success) return result.data;
    const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
    throw new SetupError(`These settings need attention:\n${faults.join('\n')}`);
}

export const commonSettings = (env: z.output<typeof common>) => ({
    supportEmail: env.SUPPORT_EMAIL ?? null,
    webBuildDir: env.WEB_BUILD_DIR,
    trustedProxies: env.TRUSTED_PROXIES
});

export type LiveEnvironment = z.output<typeof LIVE_ENVIRONMENT>;
export type SandboxEnvironment = z.output<typeof SANDBOX_ENVIRONMENT>;
