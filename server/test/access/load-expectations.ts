import { readdirSync, readFileSync } from 'node:fs';
import type { AccessExpectations } from './expectation-types.js';

interface Schema {
  $ref?: string;
  oneOf?: Schema[];
  properties?: Record<string, { enum?: string[] }>;
}

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const openApi = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

const directory = new URL('expectations/', import.meta.url);

const modules = await Promise.all(
  readdirSync(directory).map(
    name => import(new URL(name, directory).href) as Promise<{ expectations: AccessExpectations }>,
  ),
);

export const routeExpectations = modules.flatMap(({ expectations }) =>
  Object.entries(expectations.routes ?? {}),
);

export const serverMessageExpectations = modules.flatMap(({ expectations }) =>
  Object.entries(expectations.serverMessages ?? {}),
);

export const clientMessageExpectations = modules.flatMap(({ expectations }) =>
  Object.entries(expectations.clientMessages ?? {}),
);

export function listDocumentedRoutes(): string[] {
  return Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
}

/** The names of a route's query parameters and top-level JSON body fields. */
export function listDocumentedFields(route: string): { query: string[]; body: string[] } {
  const [method = '', path = ''] = route.split(' ');
  const operation = openApi.paths[path]?.[method.toLowerCase()];
  const bodySchema = resolveSchema(
    operation?.requestBody?.content['application/json']?.schema ?? {},
  );
  const variants = (bodySchema.oneOf ?? [bodySchema]).map(resolveSchema);
  return {
    query: (operation?.parameters ?? [])
      .filter(parameter => parameter.in === 'query')
      .map(({ name }) => name),
    body: variants.flatMap(({ properties }) => Object.keys(properties ?? {})),
  };
}

function resolveSchema(schema: Schema): Schema {
  return openApi.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

/** Each resource of `resource.changed` counts as a message of its own. */
export function listDocumentedMessages(unionName: string): string[] {
  return (openApi.components.schemas[unionName]?.oneOf ?? []).flatMap(member => {
    const { properties } = resolveSchema(member);
    const type = String(properties?.type?.enum);
    return properties?.resource?.enum?.map(resource => `${type} ${resource}`) ?? type;
  });
}
