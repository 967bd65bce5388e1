import { pino, type Logger } from 'pino';

// A database error's other properties can quote the row, and with it someone's details.
const describe = (error: Error & { code?: string }) => ({
    message: error.message,
    code: error.code,
    stack: error.stack
});

export const createLogger = (level: string): Logger => pino({ level, serializers: { err: describe } });
