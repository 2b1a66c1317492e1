import { DAY_MS } from '@onhand/core/durations';
import { PRODUCT_NAME } from '@onhand/core/product';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { Secret, TOTP } from 'otpauth';
import type { CompleteRow } from '../../../db/bulk';
import type { TransactionContext } from '../../../db/transaction';
import type { Config } from '../../../lib/config';
import { computeKeyedHash } from '../../../lib/keyed-hash';
import {
  checkRateLimits,
  type RateLimit,
  recordRateLimitEvents,
} from '../../rate-limits/rate-limits';

/** Only someone who reads the mailbox reaches this limit, so it can be low. */
const WRONG_CODE_LIMIT: RateLimit = { name: 'wrong_totp_codes', maxCount: 10, windowMs: DAY_MS };

type SecretConfig = Pick<Config, 'sessionSecret'>;
type MemberRow = CompleteRow<'staff_members'>;

function getEncryptionKey(config: SecretConfig): Buffer {
  return Buffer.from(computeKeyedHash(config, 'totp-secret'), 'base64url');
}

export function generateEncryptedSecret(config: SecretConfig): Promise<string> {
  return new CompactEncrypt(new Secret().bytes)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getEncryptionKey(config));
}

export async function decryptTotp(config: SecretConfig, member: MemberRow): Promise<TOTP> {
  const { plaintext } = await compactDecrypt(
    member.encrypted_totp_secret,
    getEncryptionKey(config),
  );
  const secret = Secret.fromHex(Buffer.from(plaintext).toString('hex'));
  return new TOTP({ issuer: PRODUCT_NAME, label: member.email, secret });
}

/** Accepts the code of the current time step or of an adjacent one, and each step only once. */
export async function consumeTotpCode(
  { db, config, now }: TransactionContext,
  member: MemberRow,
  code: string,
): Promise<boolean> {
  const totp = await decryptTotp(config, member);
  const timestamp = now.getTime();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  if (stepOffset === null) return false;

  const counter = totp.counter({ timestamp }) + stepOffset;
  const { numUpdatedRows } = await db
    .updateTable('staff_members')
    .set({ last_totp_counter: counter })
    .where('id', '=', member.id)
    .where('last_totp_counter', '<', counter)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** An email that is not an enrolled member's is treated exactly like a wrong `code`. */
export async function verifySignInTotp(
  context: TransactionContext,
  email: string,
  code: string,
): Promise<boolean> {
  const buckets = [{ limit: WRONG_CODE_LIMIT, subject: [email] }];
  await checkRateLimits(context, buckets);
  // The lock makes a concurrent reset or removal wait, so that it ends the new session too.
  const member = await context.db
    .selectFrom('staff_members')
    .selectAll()
    .where('email', '=', email)
    .where('enrollment_token_hash', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (member && (await consumeTotpCode(context, member, code))) return true;
  await recordRateLimitEvents(context, buckets);
  return false;
}
