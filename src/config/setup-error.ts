/** A fault that the operator can fix. The command line prints its message without a stack trace. */
export class SetupError extends Error {}
