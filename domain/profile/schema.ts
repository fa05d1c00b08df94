import { boolean, mixed, object, string, type InferType } from 'yup';

import type { City } from '../cities/types';
import { TRAINER_LEVEL, TRAINER_NAME_LENGTH } from '../limits';
import { numberField } from '../numberField';

const { min, max } = TRAINER_NAME_LENGTH;
const LENGTH = `A trainer name has ${min} to ${max} characters`;

const trainerNameSchema = string()
  .trim()
  .defined()
  .matches(/^[A-Za-z0-9_-]*$/, 'Use only the letters A to Z, digits, _ and -')
  .min(min, LENGTH)
  .max(max, LENGTH);

export const profileSchema = object({
  trainerName: trainerNameSchema,
  city: mixed<City>().required('Choose your city'),
  trainerLevel: numberField('Trainer level', TRAINER_LEVEL),
  isPublic: boolean().required(),
});
export type ProfileInput = InferType<typeof profileSchema>;

export function isTrainerName(text: string): boolean {
  return trainerNameSchema.isValidSync(text, { strict: true });
}
