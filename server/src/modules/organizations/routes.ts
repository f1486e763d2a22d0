import { createRoute } from '@hono/zod-openapi';
import { describeJsonResponse, idParametersSchema, problemResponses } from '../../http/openapi.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createRouter } from '../../http/router.js';
import { codeParametersSchema, memberPageSchema, organizationSchema } from './schemas.js';
import { getOwnOrganization, listMembers, removeMember, rotateCode } from './team.js';

export const organizationRoutes = createRouter();

const organizationResponses = {
  200: describeJsonResponse(organizationSchema, "The dispatcher's organization and its codes"),
  ...problemResponses,
};

organizationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/organization',
    operationId: 'getOrganization',
    responses: organizationResponses,
  }),
  c => c.json(getOwnOrganization(c.var.context, c.var.user), 200),
);

organizationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/organization/codes/{kind}/rotation',
    operationId: 'rotateOrganizationCode',
    request: { params: codeParametersSchema },
    responses: organizationResponses,
  }),
  c => c.json(rotateCode(c.var.context, c.var.user, c.req.valid('param').kind), 200),
);

organizationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/organization/members',
    operationId: 'listOrganizationMembers',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(memberPageSchema, 'The members, by name'),
      ...problemResponses,
    },
  }),
  c => c.json(listMembers(c.var.context, c.var.user, c.req.valid('query')), 200),
);

organizationRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/organization/members/{id}',
    operationId: 'removeOrganizationMember',
    request: { params: idParametersSchema },
    responses: {
      204: { description: "The member is removed and that role's invitation code is rotated" },
      ...problemResponses,
    },
  }),
  c => {
    removeMember(c.var.context, c.var.user, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
