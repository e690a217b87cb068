/** An operator's command cannot be carried out. It is printed as one line, with no stack trace. */
export class CommandError extends Error {}
