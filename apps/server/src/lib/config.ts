import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '@onhand/core/locale';
import dotenv from 'dotenv';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { OperatorError } from './operator-error';

export interface Config {
  databaseUrl: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
  /** Each file here replaces the default legal text of the same name. */
  legalDirectory?: string;
}

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const EXPO_PUSH_URL = 'https://exp.host/--/api/v2/push/send';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureOrigin(text: string): boolean {
  const url = new URL(text);
  const isEncryptedOrLocal = url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname);
  return isEncryptedOrLocal && url.pathname === '/';
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS
  );
}

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://jobs.example.com', abort: true })
    .refine(isSecureOrigin, 'must use https (except on localhost) and have no path')
    .transform((text) => new URL(text).origin),
  SESSION_SECRET: z
    .string()
    .refine(
      isStrongSecret,
      `is weak: use at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`,
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  PHOTO_DIR: z.string(),
  LEGAL_DIR: z
    .string()
    .refine(
      (directory) => LOCALES.every((locale) => existsSync(path.join(directory, locale))),
      `must hold one directory per language: ${LOCALES.join(', ')}`,
    )
    .optional(),
  PUSH_URL: z
    .url({ protocol: /^https?$/, error: `must look like ${EXPO_PUSH_URL}` })
    .default(EXPO_PUSH_URL),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .refine(
      (addresses) => addresses.every((text) => ipaddr.isValid(text) || ipaddr.isValidCIDR(text)),
      'must list IP addresses or CIDR ranges, separated by commas',
    )
    .default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, then `.env`, and reports every invalid setting by name. */
export function readSettings<Output>(schema: z.ZodType<Output>): Output {
  dotenv.config({ quiet: true });
  const values = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `${name} ${issue.message}.` : `${name} is not set.`;
  });
  throw new OperatorError(problems.join('\n'));
}

export function toConfig(settings: Omit<Settings, 'PHOTO_DIR'>): Config {
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    sessionSecret: settings.SESSION_SECRET,
    trustedProxies: settings.TRUST_PROXY,
    legalDirectory: settings.LEGAL_DIR,
  };
}
