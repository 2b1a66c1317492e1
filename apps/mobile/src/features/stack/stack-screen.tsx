import type { Card } from '@onhand/core/contract/stack';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUser from 'lucide-react-native/icons/file-user';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CvActionsSlot } from '@/features/cv-detail/cv-actions';
import { CvPane } from '@/features/cv-detail/cv-pane';
import { openCvScreen } from '@/features/cv-detail/cv-queries';
import { SelectionBar } from '@/features/offers/selection-bar';
import { toggleRecipient, useSelectionStore } from '@/features/offers/selection-store';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { useFontScale } from '@/ui/use-font-scale';
import { useIsWide } from '@/ui/use-is-wide';

import { useSaveRecentSearch } from './recent-searches';
import { SearchControls } from './search-controls';
import { SearchPrompt } from './search-prompt';
import { StackList } from './stack-list';
import { isCompleteSearch } from './stack-search';
import { useOfferPrefill } from './use-offer-prefill';
import { usePaneCvId } from './use-pane-cv-id';
import { useStack } from './use-stack';
import { useStackSearch } from './use-stack-search';

/** In landscape or with large text, the cards need the space of the title. */
const MIN_SCALED_HEIGHT_FOR_TITLE = 560;

export function StackScreen({ renderCvActions }: CvActionsSlot): ReactNode {
  const { t } = useTranslation('stack');
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const search = useStackSearch();
  const stack = useStack(search);
  useSaveRecentSearch(search);
  const paneCvId = usePaneCvId(stack);
  const paneRef = useRef<View>(null);
  const offerPrefill = useOfferPrefill(search, stack.changes?.period);
  const isSelecting = useSelectionStore(({ purpose }) => purpose !== null);

  const handleCardPress = useCallback(
    (card: Card) => {
      if (isWide) router.setParams({ cv: card.id });
      if (isSelecting) toggleRecipient(card);
      else if (isWide) paneRef.current?.focus();
      else openCvScreen(card);
    },
    [isSelecting, isWide],
  );

  return (
    <Screen
      isHeaderHidden
      isScrollable={false}
      width={isWide ? 'full' : 'readable'}
      title={t('title')}
    >
      <View className="flex-1 flex-row">
        <View className={isWide ? 'w-1/2 max-w-[440px]' : 'flex-1'}>
          {height / fontScale >= MIN_SCALED_HEIGHT_FOR_TITLE ? (
            <ScreenHeader title={t('title')} />
          ) : (
            <View className="h-2" />
          )}
          <SearchControls search={search} resolvedPeriod={stack.changes?.period} />
          {/* The bar is first in source order, because the Tab key never gets past an endless list. */}
          <View className="flex-1 flex-col-reverse">
            <SelectionBar prefill={offerPrefill} hasCandidates={stack.cards.length > 0} />
            {isCompleteSearch(search) ? (
              <StackList
                // Another search starts at the top.
                key={hashKey([search])}
                search={search}
                stack={stack}
                highlightedId={paneCvId}
                onPressCard={handleCardPress}
              />
            ) : (
              <SearchPrompt />
            )}
          </View>
        </View>
        {isWide && (
          <View
            ref={paneRef}
            tabIndex={-1}
            className="flex-1 border-l border-line web:!-outline-offset-2"
          >
            {paneCvId ? (
              <CvPane
                key={paneCvId}
                candidateId={paneCvId}
                card={stack.cards.find((card) => card.id === paneCvId)}
                renderCvActions={renderCvActions}
              />
            ) : (
              <EmptyState icon={FileUser} title={t('pane.title')} message={t('pane.message')} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}
