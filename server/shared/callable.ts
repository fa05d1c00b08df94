import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { ValidationError, type Schema } from 'yup';

/** Who is calling, and the database to act on. */
export interface Call {
  db: Firestore;
  uid: string;
  /** When the caller last proved who they are, in milliseconds. */
  signedInAt: number;
}

/** Takes whatever a client sent. It refuses with an `HttpsError`, whose message the app shows as it is. */
export type Handler<Result> = (call: Call, data: unknown) => Promise<Result>;

/** The client's data, if it has exactly the schema's types. */
export function readInput<Input>(schema: Pick<Schema<Input>, 'validateSync'>, data: unknown): Input {
  try {
    return schema.validateSync(data ?? {}, { strict: true });
  } catch (error) {
    if (error instanceof ValidationError) throw new HttpsError('invalid-argument', error.message);
    throw error;
  }
}

/** Serves a handler to signed-in callers. */
export function serve<Result>(
  handler: Handler<Result>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Result>> {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in to do this.');
    return handler({ db: getFirestore(), uid: auth.uid, signedInAt: auth.token.auth_time * 1000 }, data);
  });
}
