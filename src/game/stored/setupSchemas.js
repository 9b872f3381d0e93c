/**
 * The schemas of a setup: the mode, names and rules that a game starts from.
 */

import * as z from 'zod/mini';
import { rulesSchema } from '../rules';
import { nameSchema, templateNameSchema } from '../valueSchemas';
import { isTableShape, SIDE_COUNTS } from '../seating';

export const modeSchema = z.enum(Object.keys(SIDE_COUNTS));

const nameLists = { teamNames: z.array(nameSchema), playerNames: z.array(nameSchema) };

export const setupWith = (extraFields) =>
  z
    .object({ ...extraFields, mode: modeSchema, ...nameLists, rules: rulesSchema })
    .check(
      z.refine(
        ({ mode, playerNames, teamNames }) =>
          isTableShape(mode, playerNames.length, teamNames.length),
        'The number of players does not fit the mode',
      ),
    );

export const namesSchema = z.object(nameLists);
export const setupSchema = setupWith({});
export const namedSetupSchema = setupWith({ name: templateNameSchema });
