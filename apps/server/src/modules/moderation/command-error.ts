/** An admin command has an invalid argument. It is printed as one line, with no stack trace. */
export class CommandError extends Error {}
