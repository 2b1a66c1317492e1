import type { OutboxEntries, OutboxEntry } from '@onhand/core/outbox/entries';
import { Outbox } from '@onhand/core/outbox/outbox';
import { create } from 'zustand';

import { i18n } from '@/lib/i18n/i18n';
import { subscribeToOtherTabs } from '@/lib/other-tabs';
import { showToast } from '@/ui/toast';

import { announceSave } from './announce-save';
import {
  createOutboxSender,
  createOutboxStorage,
  getOutboxKeyPrefix,
  systemClock,
} from './outbox-adapters';
import { refreshOwnCv } from './queries';

interface OutboxState {
  outbox: Outbox | null;
  /** Null until the stored entries have been read. */
  entries: OutboxEntries | null;
}

const STOPPED_STATE: OutboxState = { outbox: null, entries: null };

export const useOutboxStore = create<OutboxState>(() => STOPPED_STATE);

export function getOutbox(): Outbox {
  const { outbox } = useOutboxStore.getState();
  if (!outbox) throw new Error('getOutbox requires a signed-in seeker and a mounted SeekerSync');
  return outbox;
}

function announceRejection({ section }: OutboxEntry): void {
  const t = i18n.getFixedT(null, 'editor');
  showToast(t('sync.rejected', { section: t(`sections.${section}`) }), 'error');
  void refreshOwnCv();
}

/** Opens the outbox of `userId`, and returns a function that closes it. */
export function startOutbox(userId: string): () => void {
  const outbox = new Outbox({
    storage: createOutboxStorage(userId),
    sender: createOutboxSender(userId),
    clock: systemClock,
    onEntriesChange: (entries) => useOutboxStore.setState({ entries }),
    onSaved: (cv) => void announceSave(cv),
    onRejected: announceRejection,
  });
  useOutboxStore.setState({ outbox, entries: null });
  void outbox.loadEntries();

  const unsubscribeFromTabs = subscribeToOtherTabs(getOutboxKeyPrefix(userId), () => {
    void outbox.loadEntries();
    void refreshOwnCv();
  });

  return () => {
    unsubscribeFromTabs?.();
    outbox.stopSending();
    useOutboxStore.setState(STOPPED_STATE);
  };
}
