/** An expected "no", worded for the user. It may name an item, so it is shown and never recorded. */
export class Refusal extends Error {}
