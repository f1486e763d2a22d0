import { createRoute } from '@hono/zod-openapi';
import { getClientAddress } from '../../http/client-address.js';
import { describeJsonBody, describeJsonResponse, problemResponses } from '../../http/openapi.js';
import { createRouter } from '../../http/router.js';
import { deleteAccount } from './account-deletion.js';
import { joinOrganization, registerUser } from './registration.js';
import {
  codeRequestResultSchema,
  codeRequestSchema,
  codeVerificationSchema,
  membershipSchema,
  registrationSchema,
  signInResultSchema,
  userSchema,
  userUpdateSchema,
} from './schemas.js';
import { requestCode, verifyCode } from './sign-in.js';
import { signOut } from './tokens.js';
import { toUserResponse } from './user-response.js';
import { updateUser } from './users.js';

export const authRoutes = createRouter();

const userResponses = { 200: describeJsonResponse(userSchema, 'The user'), ...problemResponses };

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/request',
    operationId: 'requestSignInCode',
    security: [],
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      202: describeJsonResponse(codeRequestResultSchema, 'The code was sent'),
      ...problemResponses,
    },
  }),
  async c => {
    const { context } = c.var;
    const clientAddress = getClientAddress(
      c.env.incoming.socket.remoteAddress ?? '',
      c.req.header('X-Forwarded-For'),
      context.config.trustedProxies,
    );
    return c.json(await requestCode(context, c.req.valid('json'), clientAddress), 202);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    security: [],
    request: { body: describeJsonBody(codeVerificationSchema) },
    responses: {
      200: describeJsonResponse(signInResultSchema, 'The user is signed in'),
      ...problemResponses,
    },
  }),
  c => {
    const { token, user } = verifyCode(c.var.context, c.req.valid('json'));
    return c.json({ token, user: toUserResponse(c.var.context, user) }, 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    responses: { 204: { description: 'The token is revoked' }, ...problemResponses },
  }),
  c => {
    const { context, user, tokenHash } = c.var;
    signOut(context, { user, tokenHash });
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({ method: 'get', path: '/me', operationId: 'getMe', responses: userResponses }),
  c => c.json(toUserResponse(c.var.context, c.var.user), 200),
);

authRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    request: { body: describeJsonBody(userUpdateSchema) },
    responses: userResponses,
  }),
  c => {
    const user = updateUser(c.var.context, c.var.user.id, c.req.valid('json'));
    return c.json(toUserResponse(c.var.context, user), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/registration',
    operationId: 'register',
    request: { body: describeJsonBody(registrationSchema) },
    responses: userResponses,
  }),
  c => {
    const user = registerUser(c.var.context, c.var.user, c.req.valid('json'));
    return c.json(toUserResponse(c.var.context, user), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/me/organization',
    operationId: 'joinOrganization',
    request: { body: describeJsonBody(membershipSchema) },
    responses: userResponses,
  }),
  c => {
    const user = joinOrganization(c.var.context, c.var.user, c.req.valid('json'));
    return c.json(toUserResponse(c.var.context, user), 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteMe',
    responses: { 204: { description: 'The account is deleted' }, ...problemResponses },
  }),
  c => {
    deleteAccount(c.var.context, c.var.user);
    return c.body(null, 204);
  },
);
