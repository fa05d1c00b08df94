import type { City } from '@sparedex/domain/cities/types';
import type { ProfileInput } from '@sparedex/domain/profile/schema';
import type { Profile, Trainer } from '@sparedex/domain/profile/types';

import type { Unsubscribe, Watcher } from './watch';

export type ProfileChange = Partial<Pick<Profile, 'cityId' | 'trainerLevel' | 'isPublic'>>;

export interface ProfileService {
  /** The signed-in account's profile as the server confirms it, or null if it has none. */
  watchOwn(uid: string, watcher: Watcher<Profile | null>): Unsubscribe;
  city(cityId: number): Promise<City>;
  /** Null for a private, unknown, deleted or blocking trainer alike. A former name finds its owner. */
  byName(name: string): Promise<Trainer | null>;
  byId(uid: string): Promise<Trainer | null>;
  create(uid: string, input: ProfileInput): Promise<void>;
  update(uid: string, change: ProfileChange): Promise<void>;
  rename(uid: string, newName: string, keepOldLinks: boolean): Promise<void>;
}
