import { z } from '@hono/zod-openapi';

/**
 * The body of a partial update, where an ignored field would look like a saved one. A body with an
 * `id` is a fetched resource that is sent back, so the other fields of `resourceSchema` are ignored.
 */
export function createUpdateSchema<Schema extends z.ZodObject>(
  schema: Schema,
  resourceSchema: z.ZodObject,
) {
  const updatableFields = Object.keys(schema.shape);
  const resourceFields = Object.keys(resourceSchema.shape);
  const fetchedFields = [...updatableFields, ...resourceFields];

  return z.preprocess((body, refinement) => {
    if (typeof body !== 'object' || body === null || Array.isArray(body)) return body;
    const acceptedFields = 'id' in body ? fetchedFields : updatableFields;
    const field = Object.keys(body).find(name => !acceptedFields.includes(name));
    if (field === undefined) return body;
    const cause = resourceFields.includes(field) ? 'This route cannot change it' : 'Unknown field';
    const message = `${cause}; expected ${updatableFields.join(', ')}`;
    refinement.addIssue({ code: 'custom', path: [field], message });
    return body;
  }, schema);
}
