import type { CandidateSummary } from '@onhand/core/contract/candidates';
import { useQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecruiterAction } from '@/features/contact/use-recruiter-action';
import { useUser } from '@/lib/session/session-store';
import { IconButton } from '@/ui/button';
import { showToast } from '@/ui/toast';

import { removeShortlistEntry, saveShortlistEntry, shortlistQuery } from './shortlist-queries';

interface BookmarkButtonProps {
  candidate: Pick<CandidateSummary, 'id' | 'first_name'>;
}

/** Adds `candidate` to the shortlist, or removes them. It renders nothing for a seeker. */
export function BookmarkButton({ candidate }: BookmarkButtonProps): ReactNode {
  const { t } = useTranslation('saved');
  const role = useUser()?.role;
  const { data: entries } = useQuery({ ...shortlistQuery, enabled: role === 'recruiter' });
  const entry = entries?.find((item) => item.candidate.id === candidate.id);
  const name = candidate.first_name;

  const { startAction, isPending } = useRecruiterAction(async () => {
    if (entry) return removeShortlistEntry(entry);
    await saveShortlistEntry(candidate.id);
    showToast(t('shortlist.added', { name }));
  });

  if (role === 'seeker') return null;
  return (
    <IconButton
      variant={entry ? 'soft' : 'plain'}
      icon={entry ? BookmarkCheck : Bookmark}
      label={t(entry ? 'shortlist.remove' : 'shortlist.add', { name })}
      isLoading={isPending}
      onPress={startAction}
    />
  );
}
