/** A "no" with a reason. It travels as an HTTP status and `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, ...codes: string[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

export const unreachable = () =>
  new Refusal(0, 'unreachable', 'Celerate cannot be reached. Check your connection and try again.');
