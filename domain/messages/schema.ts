import { number, object, string, type InferType } from 'yup';

import { idSchema } from '../ids';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { formatCount } from '../wording';

export const TOO_LONG = `A message has at most ${formatCount(MAX_MESSAGE_LENGTH)} characters`;

export const bodySchema = string()
  .defined()
  .max(MAX_MESSAGE_LENGTH, TOO_LONG)
  .matches(/\S/, 'A message needs some text');

/** The sender makes the id, so that a message sent twice is stored once. */
export const outgoingSchema = object({ id: idSchema, trainerId: idSchema, body: bodySchema });
export type Outgoing = InferType<typeof outgoingSchema>;

/** `count` is how many of that trainer's messages the reader had been sent when they looked. */
export const readMarkSchema = object({ trainerId: idSchema, count: number().required().integer().min(0) });
export type ReadMark = InferType<typeof readMarkSchema>;
