import { writeFileSync } from 'node:fs';
import { apiRoutes } from '../src/api-routes.js';

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
  type: 'http',
  scheme: 'bearer',
});

const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Headrace API', version: '1' },
  security: [{ bearerToken: [] }],
});

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
