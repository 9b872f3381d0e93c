/**
 * A setup is all that a game starts from. A template is a setup with a name.
 */

import * as z from 'zod/mini';
import { idSchema, nameSchema, templateNameSchema, timestampSchema } from '../valueSchemas';
import { FORMAT, upgrade } from './formats';
import { parseOrRefuse } from '../Refusal';
import { rulesSchema } from '../rules';
import { newId, timestamp } from '../idsAndClock';
import { isTableShape, SIDE_COUNTS } from '../seating';

export const modeSchema = z.enum(Object.keys(SIDE_COUNTS));

const nameLists = { teamNames: z.array(nameSchema), playerNames: z.array(nameSchema) };

const setupWith = (extraFields) =>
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

const templateSchema = setupWith({
  format: z.literal(FORMAT),
  id: idSchema,
  name: templateNameSchema,
  createdAt: timestampSchema,
});

/** A named setup as a new template, or as the new content of `existing`. */
export const toTemplate = (namedSetup, existing) =>
  parseOrRefuse(templateSchema, {
    ...namedSetup,
    format: FORMAT,
    id: existing?.id ?? newId(),
    createdAt: existing?.createdAt ?? timestamp(),
  });

export const parseStoredTemplate = (stored) =>
  templateSchema.safeParse(upgrade('template', stored)).data;
