import { createImage } from '../../field-service.js';
import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  routes: {
    'PUT /photos/{id}': {
      outsiders: { operator: 409, dispatcher: 403, technician: 409 },
      prepare: async ({ operator, uploadPhoto }) => ({
        insider: operator,
        id: await uploadPhoto(operator),
        body: await createImage().jpeg().toBuffer(),
      }),
    },
    'GET /photos/{id}': [
      {
        outsiders: 404,
        prepare: async ({ operator, uploadPhoto }) => ({
          insider: operator,
          id: await uploadPhoto(operator),
        }),
      },
      {
        outsiders: 404,
        async prepare({ operator, technician, uploadPhoto, createRequest, createOrder }) {
          const id = await uploadPhoto(operator);
          await createOrder({ requestId: (await createRequest({ photoKeys: [id] })).id });
          return { insider: technician, id, query: { size: 'thumbnail' } };
        },
      },
      {
        outsiders: 404,
        async prepare({ dispatcher, technician, uploadPhoto, createOrder, postUpdate }) {
          const photoKey = await uploadPhoto(technician);
          await postUpdate((await createOrder()).id, { type: 'add_photo', photoKey });
          return { insider: dispatcher, id: photoKey };
        },
      },
    ],
  },
};
