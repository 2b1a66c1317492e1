import type { ErrorBody } from '../contract/error-body';
import type { OwnCv } from '../contract/own-cv';
import type { CvSection } from '../cv/content';
import type { OutboxEntries, OutboxEntry, SectionContent } from './entries';

/** One account's entries. Each section is a separate value, because browser tabs share them. */
export interface OutboxStorage {
  readEntry(section: CvSection): Promise<OutboxEntry | null>;
  writeEntry(entry: OutboxEntry): Promise<void>;
  removeEntry(section: CvSection): Promise<void>;
}

export interface ErrorResponse extends Pick<ErrorBody, 'code' | 'fields'> {
  status: number;
  retryAfterSeconds?: number;
}

export type CvResponse = { cv: OwnCv; error?: undefined } | { error: ErrorResponse };

type SaveBody = SectionContent & { base_revision: number };

/** Each method rejects when no response arrives. */
export interface OutboxSender {
  saveSection(section: CvSection, body: SaveBody): Promise<CvResponse>;
  fetchCv(): Promise<CvResponse>;
}

export interface OutboxClock {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface OutboxOptions {
  storage: OutboxStorage;
  sender: OutboxSender;
  clock: OutboxClock;
  onEntriesChange: (entries: OutboxEntries) => void;
  /** Called before the entry is removed, so a screen never shows the older section in between. */
  onSaved: (cv: OwnCv) => void;
  /** Called when a conflict or a refusal makes `entry` wait for the user. */
  onRejected: (entry: OutboxEntry) => void;
}
