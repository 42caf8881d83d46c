/** A failure that the developer can correct. Commands print its message without a stack trace. */
export class UsageError extends Error {}
