import type { Unsubscribe } from './watch';

export interface Account {
  uid: string;
  email: string;
}

export interface AuthService {
  /** Reports the saved session once it is restored, and every change after. */
  watch(listener: (account: Account | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  /** For the account that is signed in already, this and `signInWithLink` renew the proof of who it is. */
  signIn(email: string, password: string): Promise<void>;
  sendSignInLink(email: string, continueUrl: string): Promise<void>;
  signInWithLink(email: string, link: string): Promise<void>;
  /** Succeeds whether or not the address has an account, so that it reveals neither. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}
