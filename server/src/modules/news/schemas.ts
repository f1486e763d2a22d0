import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import {
  clientIdSchema,
  createNameSchema,
  createRequiredTextSchema,
} from '../../http/text-schemas.js';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10_000;

export const newsItemSchema = z
  .object({
    id: z.string(),
    organizationId: z.string(),
    organizationName: z.string(),
    title: z.string(),
    body: z.string().describe('Plain text.'),
    publishedAt: z.iso.datetime(),
    editedAt: z.iso.datetime().nullable(),
    canEdit: z.boolean(),
  })
  .openapi('NewsItem');

export const newsPageSchema = createPageSchema(newsItemSchema).openapi('NewsPage');

const contentShape = {
  title: createNameSchema(MAX_TITLE_LENGTH),
  body: createRequiredTextSchema(MAX_BODY_LENGTH),
};

export const newsContentSchema = z.object(contentShape).openapi('NewsContent');

export const newsCreationSchema = z
  .object({
    id: clientIdSchema
      .optional()
      .describe('A repeated id updates that item and notifies nobody again.'),
    ...contentShape,
  })
  .openapi('NewsCreation');

export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsContent = z.infer<typeof newsContentSchema>;
export type NewsCreation = z.infer<typeof newsCreationSchema>;
