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
