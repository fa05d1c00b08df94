export type Unsubscribe = () => void;

/** Receives a value each time it changes on the server. After an error it receives nothing more. */
export interface Watcher<Value> {
  next: (value: Value) => void;
  error: (error: unknown) => void;
}
