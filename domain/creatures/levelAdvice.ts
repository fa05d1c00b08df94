import { speciesById } from '../catalog';
import { levelsFitting, likelyLevel } from '../catalog/power';
import { CP, LEVEL } from '../limits';
import { isInRange } from '../numberField';

interface LevelAdvice {
  message: string;
  /** The species cannot have this CP at this level. That is a hint, never a refusal. */
  doubtful: boolean;
  /** The likeliest level, unless the chosen one fits. */
  offer: number | null;
}

export function levelAdvice(speciesId: number | null, cp: number | null, level: number | null): LevelAdvice {
  if (speciesId === null || cp === null || !isInRange(cp, CP)) {
    return {
      message: 'The game hides level. Enter the CP to see which levels fit.',
      doubtful: false,
      offer: null,
    };
  }
  const species = speciesById(speciesId);
  const levels = levelsFitting(species, cp);
  if (levels.length === 0) {
    return {
      message: `No level gives ${species.name} CP ${cp}. You can still save it.`,
      doubtful: true,
      offer: null,
    };
  }

  const fits = `CP ${cp} fits ${levels.length === 1 ? `level ${levels[0]}` : `levels ${levels[0]} to ${levels.at(-1)}`}`;
  if (level !== null && levels.includes(level)) return { message: fits, doubtful: false, offer: null };
  const doubtful = level !== null && isInRange(level, LEVEL);
  return {
    message: doubtful ? `${fits}, not ${level}. You can still save it.` : fits,
    doubtful,
    offer: likelyLevel(species, cp),
  };
}
