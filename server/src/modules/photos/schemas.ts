import { z } from '@hono/zod-openapi';
import { clientIdSchema } from '../../http/text-schemas.js';

export const photoParametersSchema = z.object({ id: clientIdSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export const photoSchema = z
  .object({
    key: z.string().describe('The id of the upload. Requests and orders list it in `photoKeys`.'),
    width: z.int(),
    height: z.int(),
  })
  .openapi('Photo');

export const imageContent = { schema: z.string().openapi({ format: 'binary' }) };

export type Photo = z.infer<typeof photoSchema>;
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];
