import { CV_SECTIONS, type CvSection } from '../cv/content';
import { MINUTE_MS, SECOND_MS } from '../durations';
import {
  createEntry,
  type OutboxEntries,
  type OutboxEntry,
  reconcileEntry,
  type SectionEdit,
} from './entries';
import type { ErrorResponse, OutboxOptions } from './ports';
import { createSerialQueue } from './serial-queue';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** `resend` repeats the section at once, and `retry` after a delay. */
type SendOutcome = 'done' | 'resend' | 'retry' | 'unauthenticated';

/** A durable queue of one account's CV edits, with at most one entry per section. */
export class Outbox {
  private readonly options: OutboxOptions;
  private readonly runStorageTask = createSerialQueue();
  private readonly runSendTask = createSerialQueue();
  private failureCount = 0;
  private retryAfterTimeMs = 0;
  private cancelRetry: (() => void) | undefined;
  private isStopped = false;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  /** Resolves once `edit` is stored. It is sent in the background. */
  async enqueueEdit(edit: SectionEdit): Promise<void> {
    const nowMs = this.options.clock.getTimeMs();
    await this.updateEntry(edit.section, (entry) => createEntry(edit, entry, nowMs));
    void this.flushEntries();
  }

  /** Resolves a conflict in favour of this device. A still newer server version conflicts again. */
  async overwriteServerVersion(section: CvSection): Promise<void> {
    await this.updateEntry(section, (entry) =>
      entry?.state.status === 'conflict'
        ? { ...entry, baseRevision: entry.state.serverRevision, state: { status: 'pending' } }
        : entry,
    );
    void this.flushEntries();
  }

  async discardEntry(section: CvSection): Promise<void> {
    await this.updateEntry(section, () => null);
  }

  /** Reports the stored entries, which a previous launch or another tab may have written. */
  loadEntries(): Promise<void> {
    return this.runStorageTask(async () => {
      const entries: OutboxEntries = {};
      const storedEntries = await Promise.all(
        CV_SECTIONS.map((section) => this.options.storage.readEntry(section)),
      );
      for (const entry of storedEntries) if (entry) entries[entry.section] = entry;
      if (!this.isStopped) this.options.onEntriesChange(entries);
    });
  }

  /** Tries each pending entry, and schedules a retry if any fails. Never rejects. */
  flushEntries(): Promise<void> {
    return this.runSendTask(async () => {
      this.cancelRetry?.();
      let needsRetry = false;
      for (const section of CV_SECTIONS) {
        const outcome = await this.sendSection(section).catch((): SendOutcome => 'retry');
        if (outcome === 'unauthenticated' || this.isStopped) return;
        needsRetry ||= outcome === 'retry';
      }
      if (needsRetry) this.scheduleRetry();
      else this.failureCount = 0;
    });
  }

  /** Ends all requests and callbacks. The entries stay in storage. */
  stopSending(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private scheduleRetry(): void {
    const { clock } = this.options;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    const delayMs = Math.max(backoffMs, this.retryAfterTimeMs - clock.getTimeMs());
    this.failureCount += 1;
    this.cancelRetry = clock.startTimer(() => void this.flushEntries(), delayMs);
  }

  private async sendSection(section: CvSection): Promise<SendOutcome> {
    const { storage, clock } = this.options;
    const entry = await this.runStorageTask(() => storage.readEntry(section));
    if (entry?.state.status !== 'pending' || this.isStopped) return 'done';
    if (clock.getTimeMs() < this.retryAfterTimeMs) return 'retry';
    const outcome = await this.sendEntry(entry);
    return outcome === 'resend' ? this.sendSection(section) : outcome;
  }

  private async sendEntry(entry: OutboxEntry): Promise<SendOutcome> {
    const body = { ...entry.content, base_revision: entry.baseRevision };
    const response = await this.options.sender.saveSection(entry.section, body);
    if (this.isStopped) return 'done';
    if (response.error) return this.handleError(entry, response.error);
    this.options.onSaved(response.cv);
    await this.replaceSentEntry(entry, null);
    return 'done';
  }

  private async handleError(entry: OutboxEntry, error: ErrorResponse): Promise<SendOutcome> {
    const { status, code, fields, retryAfterSeconds = 0 } = error;
    if (status === 401) return 'unauthenticated';
    if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
      this.retryAfterTimeMs = this.options.clock.getTimeMs() + retryAfterSeconds * SECOND_MS;
      return 'retry';
    }
    if (code === 'revision_conflict') return this.handleConflict(entry);
    await this.replaceSentEntry(entry, { ...entry, state: { status: 'refused', code, fields } });
    return 'done';
  }

  private async handleConflict(entry: OutboxEntry): Promise<SendOutcome> {
    const response = await this.options.sender.fetchCv();
    if (response.error) return 'retry';
    // Resending with an unchanged revision would loop without a delay.
    if (response.cv.revisions[entry.section] === entry.baseRevision) return 'retry';
    await this.replaceSentEntry(entry, reconcileEntry(entry, response.cv));
    return 'resend';
  }

  /** Does nothing if the section was edited or discarded while `sentEntry` was in flight. */
  private async replaceSentEntry(
    sentEntry: OutboxEntry,
    replacement: OutboxEntry | null,
  ): Promise<void> {
    if (this.isStopped) return;
    const storedEntry = await this.updateEntry(sentEntry.section, (entry) =>
      entry?.editedAtMs === sentEntry.editedAtMs ? replacement : entry,
    );
    if (replacement && storedEntry === replacement && replacement.state.status !== 'pending') {
      this.options.onRejected(replacement);
    }
  }

  /** Reads the entry from storage each time, never from memory, since another tab may change it. */
  private async updateEntry(
    section: CvSection,
    getNextEntry: (entry: OutboxEntry | null) => OutboxEntry | null,
  ): Promise<OutboxEntry | null> {
    const { storage } = this.options;
    const storedEntry = await this.runStorageTask(async () => {
      const entry = await storage.readEntry(section);
      const nextEntry = getNextEntry(entry);
      if (nextEntry === entry) return entry;
      await (nextEntry ? storage.writeEntry(nextEntry) : storage.removeEntry(section));
      return nextEntry;
    });
    await this.loadEntries();
    return storedEntry;
  }
}
