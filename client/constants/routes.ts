import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export const TABS = ['Storage', 'Wishlist', 'Search', 'Trades', 'Messages'] as const;
export type Tab = (typeof TABS)[number];

/** Screens that open within whichever tab is showing, so that the tab bar stays. Links can set their parameters. */
export type DetailRoutes = {
  CreatureEditor: { entryId?: string; copyOf?: string } | undefined;
  WishEditor: { wishId?: string } | undefined;
  Import: undefined;
  Profile: { name: string; share?: boolean };
  /** An existing negotiation, or the draft for a trainer. */
  Negotiation: { negotiationId: string } | { trainerId: string };
  Thread: { trainerId: string };
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  BlockedTrainers: undefined;
  DeleteAccount: undefined;
};

export type Routes = Record<Tab, undefined> &
  DetailRoutes & {
    /** `profile` names the trainer whom the visitor wants to contact, and returns to. */
    SignIn: { profile?: string } | undefined;
  };
export type Navigation = NativeStackNavigationProp<Routes>;
export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
