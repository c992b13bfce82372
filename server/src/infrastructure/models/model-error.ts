/** A model server gave no usable result. `message` is logged, so it holds no prompt or response text. */
export class ModelError extends Error {}

/** The prompt does not fit in the model's context window. */
export class ContextOverflowError extends ModelError {}
