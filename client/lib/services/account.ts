export interface AccountService {
  /** Refused unless the trainer has just signed in. It can be repeated without harm. */
  remove(): Promise<void>;
}
