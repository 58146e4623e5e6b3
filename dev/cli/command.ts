/** The `run` export of a file in commands/. Its result is printed as JSON. */
export type CliCommand = (args: string[]) => unknown;

/** Printed on stderr without a stack trace, with exit code 1. */
export class RefusalError extends Error {}
