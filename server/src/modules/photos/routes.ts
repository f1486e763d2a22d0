import { createRoute } from '@hono/zod-openapi';
import { limitBodySize } from '../../http/body-limit.js';
import { describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { MAX_PHOTO_BYTES } from './convert-image.js';
import { readPhoto } from './photo-records.js';
import { uploadPhoto } from './photo-upload.js';
import { imageContent, photoParametersSchema, photoQuerySchema, photoSchema } from './schemas.js';

export const photoRoutes = createRouter();

photoRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/photos/{id}',
    operationId: 'uploadPhoto',
    description:
      "The body is the image file itself. The id is the client's, so a retry is harmless.",
    middleware: [limitBodySize(MAX_PHOTO_BYTES)],
    request: {
      params: photoParametersSchema,
      body: { required: true, content: { 'image/*': imageContent } },
    },
    responses: {
      201: describeJsonResponse(photoSchema, 'The photo, also when the request is repeated'),
      ...problemResponses,
    },
  }),
  async c =>
    c.json(
      await uploadPhoto(c.var.context, c.var.user, c.req.valid('param').id, c.req.raw.body),
      201,
    ),
);

photoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/photos/{id}',
    operationId: 'getPhoto',
    request: { params: photoParametersSchema, query: photoQuerySchema },
    responses: {
      200: { description: 'The image', content: { 'image/jpeg': imageContent } },
      ...problemResponses,
    },
  }),
  async c => {
    const { id } = c.req.valid('param');
    const image = await readPhoto(c.var.context, c.var.user, id, c.req.valid('query').size);
    return c.body(image, 200, { 'Content-Type': 'image/jpeg' });
  },
);
