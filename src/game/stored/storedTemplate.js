/**
 * The stored form of a template, which is a setup with a name.
 */

import * as z from 'zod/mini';
import { newId } from '../idsAndClock';
import { parseOrRefuse } from '../Refusal';
import { idSchema, templateNameSchema } from '../valueSchemas';
import { editStampAfter, firstStamp, stampFields } from './changes';
import { FORMAT, upgrade } from './formats';
import { setupWith } from './setupSchemas';

const templateSchema = setupWith({
  format: z.literal(FORMAT),
  id: idSchema,
  name: templateNameSchema,
  ...stampFields,
});

/** A named setup as a new template, or as the new content of `existing`. */
export const toTemplate = (namedSetup, existing) =>
  parseOrRefuse(templateSchema, {
    ...namedSetup,
    format: FORMAT,
    id: existing?.id ?? newId(),
    ...(existing ? { createdAt: existing.createdAt, ...editStampAfter(existing) } : firstStamp()),
  });

export const parseStoredTemplate = (stored) =>
  templateSchema.safeParse(upgrade('template', stored)).data;
