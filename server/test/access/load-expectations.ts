import { readdirSync, readFileSync } from 'node:fs';
import type { AccessExpectations } from './expectation-types.js';

interface Schema {
  $ref?: string;
  oneOf?: Schema[];
  properties?: Record<string, { enum?: string[] }>;
}

const openApi = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, object>;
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

/** Each resource of `resource.changed` counts as a message of its own. */
export function listDocumentedMessages(unionName: string): string[] {
  const { schemas } = openApi.components;
  return (schemas[unionName]?.oneOf ?? []).flatMap(member => {
    const { properties } = schemas[member.$ref?.split('/').at(-1) ?? ''] ?? member;
    const type = String(properties?.type?.enum);
    return properties?.resource?.enum?.map(resource => `${type} ${resource}`) ?? type;
  });
}
