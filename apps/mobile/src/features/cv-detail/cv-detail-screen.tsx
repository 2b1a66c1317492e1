import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactActions } from '@/features/contact/contact-actions';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useUser } from '@/lib/session/session-store';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

import { CvHeaderActions, type CvActionsSlot } from './cv-actions';
import { CvContent } from './cv-content';
import { getCachedCard, usePublicCv } from './cv-queries';

export function CvDetailScreen({ renderCvActions }: CvActionsSlot): ReactNode {
  const { t } = useTranslation('cvDetail');
  const { id } = useLocalSearchParams<{ id: string }>();
  const cvQuery = usePublicCv(id);
  const cv = cvQuery.data;
  const isSeeker = useUser()?.role === 'seeker';

  return (
    <Screen
      title={cv?.first_name ?? t('title')}
      titleContent={null}
      backFallback="/search"
      headerActions={cv && <CvHeaderActions cv={cv} renderCvActions={renderCvActions} />}
      footer={cv && !isSeeker && <ContactActions candidateId={cv.id} canCall={cv.can_call} />}
    >
      <CvContent
        cvQuery={cvQuery}
        card={getCachedCard(id)}
        unavailableAction={
          <Button label={t('unavailable.action')} onPress={() => navigateBack('/search')} />
        }
      />
    </Screen>
  );
}
