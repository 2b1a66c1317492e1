import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import { userSchema } from './account';
import { authEndpoints } from './auth';
import { createListSchema, type Endpoint } from './endpoint';

const deviceDescriptionSchema = z.object({
  client_name: z.string().nullable().describe('The browser or the app, such as Firefox'),
  system_name: z.string().nullable().describe('Such as Android or Windows'),
  is_mobile: z.boolean(),
});
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;

const deviceSessionSchema = z
  .object({
    id: z.string(),
    ...deviceDescriptionSchema.shape,
    is_current: z.boolean(),
    created_at: z.iso.datetime(),
    last_used_at: z.iso.datetime().describe('Accurate to five minutes'),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

const codeSchema = authEndpoints.verifyCode.body.shape.code;

export const securityEndpoints = {
  listSessions: {
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the signed-in devices: the current one, then by last use',
    access: 'user',
    response: createListSchema(deviceSessionSchema),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: "End one of one's own sessions, with its sockets and pushes",
    access: 'user',
    params: z.object({ id: uuidSchema }),
  },
  revokeOtherSessions: {
    method: 'DELETE',
    path: '/me/sessions',
    summary: 'End every session but the current one',
    access: 'user',
  },
  getRevocation: {
    method: 'GET',
    path: '/auth/revocation',
    summary: "After a 401, tell whether the request's token was revoked rather than left to expire",
    access: 'optional',
    response: z.object({
      is_revoked: z.boolean().describe("If true, the client erases the account's data"),
    }),
  },
  requestEmailChange: {
    method: 'POST',
    path: '/me/email/request-code',
    summary: 'Send one code to a new email address and another to the current one',
    access: 'user',
    body: authEndpoints.requestCode.body,
    errors: ['rate_limited', 'service_unavailable'],
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: "Replace the account's email, and tell the previous address",
    access: 'user',
    body: authEndpoints.requestCode.body.extend({
      current_email_code: codeSchema.describe('The code sent to the current address'),
      code: codeSchema.describe('The code sent to the new address'),
    }),
    response: userSchema,
    errors: ['invalid_code', 'email_taken', 'account_suspended', 'rate_limited'],
  },
} as const satisfies Record<string, Endpoint>;
