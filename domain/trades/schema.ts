import { array, boolean, mixed, number, object, string, type ObjectSchema, type Schema } from 'yup';

import { GENDERS, TRAITS } from '../creatures/types';
import { idSchema } from '../ids';
import { ITEMS_PER_SIDE, MAX_CHARGED_MOVES } from '../limits';
import { ACTIONS, type Action, type TradeItem, type TradeRequest } from './types';

const itemSchema: ObjectSchema<TradeItem> = object({
  entryId: idSchema,
  ownerId: idSchema,
  creature: object({
    speciesId: number().required(),
    cp: number().required(),
    level: number().required(),
    shiny: boolean().required(),
    fastMoveId: number().nullable().defined(),
    chargedMoveIds: array(number().required()).required().max(MAX_CHARGED_MOVES),
    traits: array(string().oneOf(TRAITS).required()).required().max(TRAITS.length),
    gender: string().oneOf(GENDERS).nullable().defined(),
    catchYear: number().nullable().defined(),
  }).required(),
});

/** Checks shape and size only. The server holds each value against the entry itself. */
export const itemsSchema: Schema<TradeItem[]> = array(itemSchema.required())
  .required()
  .max(2 * ITEMS_PER_SIDE.max);

function neededFor(actions: Action[], schema: Schema): Schema {
  return mixed().when('action', ([action], ignored) => (actions.includes(action) ? schema : ignored));
}

export const tradeRequestSchema = object({
  action: string().oneOf(ACTIONS).required(),
  negotiationId: idSchema,
  counterpartId: idSchema,
  items: neededFor(['propose', 'counter'], itemsSchema),
  revision: neededFor(['counter', 'accept'], number().integer().required()),
}) as Schema<TradeRequest>;
