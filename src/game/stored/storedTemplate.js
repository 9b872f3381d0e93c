/**
 * The stored form of a template, which is a setup with a name.
 */

import * as z from 'zod/mini';
import { newId, timestamp } from '../idsAndClock';
import { parseOrRefuse } from '../Refusal';
import { idSchema, templateNameSchema, timestampSchema } from '../valueSchemas';
import { FORMAT, upgrade } from './formats';
import { setupWith } from './setupSchemas';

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
