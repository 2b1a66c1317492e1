import * as z from 'zod';
import { createParsedTextSchema, emailSchema } from '../validation/primitives';
import { userSchema } from './account';
import { type Endpoint, ROLES } from './endpoint';

export const SIGN_IN_CODE_LENGTH = 6;
export { SIGN_IN_CODE_LIFETIME_MINUTES } from './constants';

function parseSignInCode(text: string): string | null {
  const code = text.replace(/\s/g, '');
  return /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH ? code : null;
}

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Email a one-time code, in the language of Accept-Language',
    access: 'public',
    body: z.object({ email: emailSchema }),
    errors: ['rate_limited', 'service_unavailable'],
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a session, creating the account the first time',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: createParsedTextSchema(parseSignInCode, 'invalid_code'),
      role: z.enum(ROLES).optional().describe('Permanent. Ignored for an existing account.'),
    }),
    response: z.object({ token: z.string(), user: userSchema }),
    errors: ['invalid_code', 'role_required', 'account_suspended', 'rate_limited'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: 'user',
  },
} as const satisfies Record<string, Endpoint>;
