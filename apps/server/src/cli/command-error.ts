export const EXIT_CODES = { success: 0, refused: 1, usage: 2, failure: 3 } as const;

/** An expected failure, which is printed without a stack trace. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT_CODES.refused,
  ) {
    super(message);
  }
}
