import { FirebaseError } from 'firebase/app';
import { httpsCallable, type Functions } from 'firebase/functions';

import { isOnline, TIME_LIMIT_MS } from '@/lib/connection';
import { ServiceError, unreachableError } from '@/lib/serviceError';

/** The codes with which our functions refuse. Their messages are written for trainers. */
const FUNCTION_REFUSALS =
  /^functions\/(invalid-argument|failed-precondition|permission-denied|resource-exhausted|unauthenticated|aborted)$/;

export function toServiceError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  if (FUNCTION_REFUSALS.test(error.code)) {
    // The SDK appends the HTTP status.
    return new ServiceError('refused', error.message.replace(/ \[\d+\]$/, ''), { cause: error });
  }
  if (error.code === 'permission-denied')
    return new ServiceError('refused', "That isn't allowed.", { cause: error });
  return unreachableError(error);
}

/**
 * Runs one call to Firebase, which fails only with a `ServiceError`. The SDK waits for ever on a stalled
 * connection, so every call gets a time limit.
 */
export async function request<Result>(send: () => Promise<Result>): Promise<Result> {
  if (!isOnline()) throw unreachableError();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeLimit = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(unreachableError()), TIME_LIMIT_MS);
  });
  try {
    return await Promise.race([send(), timeLimit]);
  } catch (error) {
    throw toServiceError(error);
  } finally {
    clearTimeout(timer);
  }
}

export async function callFunction<Result>(
  functions: Functions,
  name: string,
  input: unknown,
): Promise<Result> {
  const answer = await request(() => httpsCallable<unknown, Result>(functions, name)(input));
  return answer.data;
}
