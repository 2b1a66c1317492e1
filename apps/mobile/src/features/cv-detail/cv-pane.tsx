import type { Card } from '@onhand/core/contract/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ContactActions } from '@/features/contact/contact-actions';
import { useUser } from '@/lib/session/session-store';
import { BottomBar } from '@/ui/bottom-bar';

import { CvHeaderActions, type CvActionsSlot } from './cv-actions';
import { CvContent } from './cv-content';
import { usePublicCv } from './cv-queries';

interface CvPaneProps extends CvActionsSlot {
  candidateId: string;
  card: Card | undefined;
}

/** A CV beside a list, on wide screens. */
export function CvPane({ candidateId, card, renderCvActions }: CvPaneProps): ReactNode {
  const { t } = useTranslation('cvDetail');
  const cvQuery = usePublicCv(candidateId);
  const cv = cvQuery.data;
  const isSeeker = useUser()?.role === 'seeker';

  return (
    <View role="region" aria-label={t('title')} className="flex-1">
      <ScrollView
        tabIndex={0}
        className="web:!-outline-offset-2"
        contentContainerClassName="w-full max-w-readable grow self-center px-4 pb-6 pt-5"
      >
        <View className="h-11 flex-row justify-end gap-1">
          {cv && <CvHeaderActions cv={cv} renderCvActions={renderCvActions} />}
        </View>
        <View className="grow gap-4">
          <CvContent cvQuery={cvQuery} card={card} />
        </View>
      </ScrollView>
      {cv && !isSeeker && (
        <BottomBar className="border-t border-line bg-surface">
          <View className="w-full max-w-readable self-center px-4 py-3">
            <ContactActions candidateId={cv.id} canCall={cv.can_call} />
          </View>
        </BottomBar>
      )}
    </View>
  );
}
