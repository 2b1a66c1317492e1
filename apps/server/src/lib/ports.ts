import type { PushData } from '@onhand/core/contract/device';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** The mail server permanently refused the address, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface PhotoStore {
  putPhoto(key: string, bytes: Buffer): Promise<void>;
  /** Resolves to null for an unknown key. */
  getPhoto(key: string): Promise<Buffer | null>;
  /** Succeeds for an unknown key. */
  deletePhoto(key: string): Promise<void>;
}

export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
}

/** `unregistered` means that the token will never work again. */
export type PushTicket =
  | { status: 'accepted'; receiptId: string }
  | { status: 'unregistered' }
  | { status: 'failed'; errorCode: string };

export const MAX_PUSH_MESSAGES_PER_REQUEST = 100;
export const MAX_RECEIPT_IDS_PER_REQUEST = 1000;

export interface PushSender {
  /** Resolves to one ticket for each of `messages`, in the same order. */
  sendPushMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Resolves to those of `receiptIds` whose delivery found the token unregistered. */
  findUnregisteredReceiptIds(receiptIds: string[]): Promise<string[]>;
}
