export type FailureKind =
  /** No answer came. The action may or may not have happened, and can be tried again. */
  | 'unreachable'
  /** The server answered no. */
  | 'refused';

/** A failure whose message is fit to show to a trainer. */
export class ServiceError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

export function unreachableError(cause?: unknown): ServiceError {
  return new ServiceError('unreachable', "Can't reach Sparedex. Check your connection and try again.", {
    cause,
  });
}

export function isRefusal(error: unknown): error is ServiceError {
  return error instanceof ServiceError && error.kind === 'refused';
}

export function explain(error: unknown): string {
  return error instanceof ServiceError ? error.message : 'Something went wrong. Try again.';
}
