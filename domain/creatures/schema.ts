import { array, boolean, mixed, number, object, string, type InferType } from 'yup';

import { CATCH_YEAR, CP, LEVEL, MAX_CHARGED_MOVES, MAX_NOTE_LENGTH } from '../limits';
import { numberField } from '../numberField';
import { fitsSlots, movesFitting } from './moves';
import { GENDERS, TRAITS, type Gender, type Trait } from './types';

const speciesId = number().required('Choose a species');

const moveIds = array(number().required())
  .required()
  .test('slots', `Choose at most 1 fast move and ${MAX_CHARGED_MOVES} charged moves`, fitsSlots)
  .test('species', "This species can't know one of those moves", (ids, { parent }) => {
    const chosen = (parent as { speciesId: number | null }).speciesId;
    return chosen === null || movesFitting(chosen, ids).length === ids.length;
  });

/** The Creature Editor's fields. */
export const entrySchema = object({
  speciesId,
  cp: numberField('CP', CP).required('Enter its CP'),
  level: numberField('Level', LEVEL).required('Enter its level'),
  shiny: boolean().required(),
  moveIds,
  traits: array(mixed<Trait>().oneOf(TRAITS).required()).required(),
  gender: mixed<Gender>().oneOf(GENDERS).nullable().defined(),
  catchYear: numberField('Catch year', CATCH_YEAR).test(
    'past',
    "Catch year can't be in the future",
    (year) => year === null || year <= new Date().getFullYear(),
  ),
  note: string().trim().defined().max(MAX_NOTE_LENGTH, `A note holds at most ${MAX_NOTE_LENGTH} characters`),
  tradeable: boolean().required(),
});
export type EntryInput = InferType<typeof entrySchema>;

/** The wish editor's fields. */
export const wishSchema = object({
  speciesId,
  cp: numberField('Minimum CP', CP),
  level: numberField('Minimum level', LEVEL),
  shiny: boolean().required(),
  moveIds,
});
export type WishInput = InferType<typeof wishSchema>;

/** Sets or clears a trait. Purifying ends being a shadow, so each of those two clears the other. */
export function toggleTrait(traits: readonly Trait[], trait: Trait): Trait[] {
  const opposite = { shadow: 'purified', purified: 'shadow' }[trait as string];
  return TRAITS.filter((each) =>
    each === trait ? !traits.includes(each) : each !== opposite && traits.includes(each),
  );
}
