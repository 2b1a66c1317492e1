import {
  SHORTLIST_LIMITS,
  shortlistEndpoints,
  type ShortlistEntry,
} from '@onhand/core/contract/shortlist';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveShortlistEntry } from '@/features/shortlist/shortlist-queries';
import { guardClose } from '@/lib/form/confirm-discard';
import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

interface NoteSheetProps {
  entry: ShortlistEntry;
  onClose: () => void;
}

export function NoteSheet({ entry, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  const { form, submit, isSubmitting, hasChanges, errorBanner } = useAppForm({
    schema: shortlistEndpoints.saveShortlistEntry.body,
    defaultValues: { note: entry.note },
    async onSubmit({ note }) {
      await saveShortlistEntry(entry.candidate.id, note);
      onClose();
    },
  });

  const requestClose = guardClose(hasChanges, onClose);

  return (
    <Sheet
      isOpen
      title={entry.candidate.first_name}
      onClose={requestClose}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
    >
      {errorBanner}
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            autoFocus
            multiline
            label={t('note.label')}
            hint={t('note.hint')}
            counterLimit={SHORTLIST_LIMITS.noteLength}
          />
        )}
      </form.AppField>
    </Sheet>
  );
}
