/** A write that was sent and got no answer, so it may have been applied, or may still be. */
export class UnconfirmedWriteError extends Error {}
