import { MAX_FORMER_NAMES } from '../limits';
import type { Profile } from './types';

export interface RenamePlan {
  formerNames: string[];
  /** False when the trainer holds the name already: it is a former one, or differs only in case. */
  claim: boolean;
  release: string[];
}

export function planRename(profile: Profile, newName: string, keepOldLinks: boolean): RenamePlan {
  const next = newName.toLowerCase();
  const held = [...profile.formerNames, profile.trainerName.toLowerCase()];
  const formerNames = (keepOldLinks ? held : profile.formerNames)
    .filter((name) => name !== next)
    .slice(-MAX_FORMER_NAMES);
  return {
    formerNames,
    claim: !held.includes(next),
    release: held.filter((name) => name !== next && !formerNames.includes(name)),
  };
}
