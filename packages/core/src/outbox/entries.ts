import { deduplicateBy } from '../collections';
import type { ErrorBody } from '../contract/error-body';
import type { OwnCv } from '../contract/own-cv';
import { cvContentSchema, type CvSection, pickSection, type SectionContents } from '../cv/content';

/** Bounds an entry's size. Dropping an older version can only cause an unnecessary conflict. */
const MAX_REPLACED_CONTENT_COUNT = 30;

export type SectionContent = SectionContents[CvSection];

export interface SectionEdit {
  section: CvSection;
  /** In canonical form: the output of the section's schema. */
  content: SectionContent;
  /** The CV that the form opened with, as `applyEntries` returned it. */
  baseCv: OwnCv;
}

export interface ConflictState {
  status: 'conflict';
  serverContent: SectionContent;
  serverRevision: number;
}

export interface RefusedState extends Pick<ErrorBody, 'code' | 'fields'> {
  status: 'refused';
}

export interface OutboxEntry {
  section: CvSection;
  content: SectionContent;
  /** Identifies the edit: it increases with each edit of the section. */
  editedAtMs: number;
  baseRevision: number;
  /** The versions that this edit knowingly replaces. Finding one on the server is no conflict. */
  replacedContents: SectionContent[];
  /** Only a pending entry is sent. The other states wait for the user. */
  state: { status: 'pending' } | ConflictState | RefusedState;
}

export type OutboxEntries = Partial<Record<CvSection, OutboxEntry>>;

const sectionContentSchema = cvContentSchema.partial();

/** Parsing puts the keys in the schema's order, so equal contents give equal strings. */
function serializeContent(content: SectionContent): string {
  return JSON.stringify(sectionContentSchema.parse(content));
}

export function createEntry(
  { section, content, baseCv }: SectionEdit,
  previousEntry: OutboxEntry | null,
  nowMs: number,
): OutboxEntry {
  const previousContents = previousEntry
    ? [...previousEntry.replacedContents, previousEntry.content]
    : [];
  const replacedContents = deduplicateBy(
    [...previousContents, pickSection(baseCv, section)],
    serializeContent,
  );
  return {
    section,
    content,
    editedAtMs: Math.max(nowMs, (previousEntry?.editedAtMs ?? 0) + 1),
    // A 409 may have moved `previousEntry` to a newer revision since the form opened.
    baseRevision: Math.max(baseCv.revisions[section], previousEntry?.baseRevision ?? 0),
    replacedContents: replacedContents.slice(-MAX_REPLACED_CONTENT_COUNT),
    state: { status: 'pending' },
  };
}

/**
 * Returns `entry` after a 409. The server may hold an earlier edit of this device, whose response
 * was lost: then the entry moves to the server's revision and stays pending.
 */
export function reconcileEntry(entry: OutboxEntry, serverCv: OwnCv): OutboxEntry {
  const serverContent = pickSection(serverCv, entry.section);
  const serverRevision = serverCv.revisions[entry.section];
  const knownContents = [...entry.replacedContents, entry.content].map(serializeContent);
  return knownContents.includes(serializeContent(serverContent))
    ? { ...entry, baseRevision: serverRevision }
    : { ...entry, state: { status: 'conflict', serverContent, serverRevision } };
}

/** Puts unsynced sections on top of `serverCv`, each with the revision that it was edited from. */
export function applyEntries(serverCv: OwnCv, entries: OutboxEntries): OwnCv {
  return Object.values(entries).reduce<OwnCv>(
    (cv, { section, content, baseRevision }) => ({
      ...cv,
      ...content,
      revisions: { ...cv.revisions, [section]: baseRevision },
    }),
    serverCv,
  );
}
