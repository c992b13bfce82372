/** A fault in the operator's setup. Its message names the fix, so it is printed without a stack trace. */
export class StartupError extends Error {}
