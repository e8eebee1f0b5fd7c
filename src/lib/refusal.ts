/** An expected "no", worded for the user. Its message never quotes the diary. */
export class Refusal extends Error {}
