import * as z from 'zod';
import { LOCALES } from '../locale';
import { type Endpoint, ROLES } from './endpoint';

const settingsSchema = z.object({
  locale: z.enum(LOCALES).describe('The language of mails and notifications'),
  notifications_enabled: z.boolean(),
});

export const userSchema = z
  .object({ id: z.string(), email: z.string(), role: z.enum(ROLES), ...settingsSchema.shape })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const accountEndpoints = {
  getUser: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
  },
  updateSettings: {
    method: 'PUT',
    path: '/me/settings',
    summary: 'Change the given settings',
    access: 'user',
    body: settingsSchema.partial(),
    response: userSchema,
  },
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    summary: 'Get all data stored about the user, keyed by subject',
    access: 'user',
    response: z.record(z.string(), z.unknown()),
    errors: ['rate_limited'],
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Erase the account and end its sessions',
    access: 'user',
  },
} as const satisfies Record<string, Endpoint>;
