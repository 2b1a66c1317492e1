import { findActivity } from '@onhand/core/catalog/activities';
import type { ShortlistEntry } from '@onhand/core/contract/shortlist';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { AvailabilityStatus } from '@/features/cv-detail/availability-status';
import { SelectableAvatar } from '@/features/offers/selectable-avatar';
import { toggleRecipient, useIsSelected } from '@/features/offers/selection-store';
import { BookmarkButton } from '@/features/shortlist/bookmark-button';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** Opens the CV. In selection mode, it is a checkbox instead. */
function CandidateButton({ entry: { candidate, card } }: { entry: ShortlistEntry }): ReactNode {
  const { t } = useTranslation('cvDetail');
  const locale = useLocale();
  const getCityName = useCityNames();
  const isSelected = useIsSelected(candidate.id);
  const isSelecting = isSelected !== undefined;
  const { first_name, main_activity_id, is_available } = candidate;
  const activity = main_activity_id ? findActivity(main_activity_id) : undefined;
  // Someone who switches off while selected can still be deselected.
  const isPressable = isSelecting ? is_available || isSelected : candidate.can_view_cv;

  const content = (
    <View className="flex-row items-center gap-3">
      <SelectableAvatar
        name={first_name}
        photoUrl={candidate.photo_url}
        isAvailable={is_available}
        isSelected={isPressable ? isSelected : undefined}
      />
      <View className="flex-1">
        <Text variant="lead" className="pr-9">
          {first_name}
        </Text>
        {activity && (
          <Text variant="small" color="muted" className="pr-9">
            {joinDetails([activity.name[locale], card ? getCityName(card.city_id) : undefined])}
          </Text>
        )}
        {card ? (
          <AvailabilityStatus isAvailable lastActiveAt={card.last_active_at} />
        ) : (
          <Text variant="smallStrong" color="muted">
            {t('unavailable.title')}
          </Text>
        )}
      </View>
    </View>
  );

  if (!isPressable) return content;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() =>
        isSelecting ? toggleRecipient(candidate) : router.navigate(`/cv/${candidate.id}`)
      }
    >
      {content}
    </Touchable>
  );
}

interface ShortlistCardProps {
  entry: ShortlistEntry;
  onEditNote: (entry: ShortlistEntry) => void;
}

export function ShortlistCard({ entry, onEditNote }: ShortlistCardProps): ReactNode {
  const { t } = useTranslation('saved');
  const { candidate, note } = entry;
  return (
    <Card className="mb-3 gap-3">
      <CandidateButton entry={entry} />
      <View className="absolute right-1.5 top-1.5">
        <BookmarkButton key={candidate.id} candidate={candidate} />
      </View>
      <Touchable
        aria-haspopup="dialog"
        onPress={() => onEditNote(entry)}
        className="flex-row items-center gap-2 rounded-control bg-background px-3 py-2"
      >
        <Text variant="small" color={note ? 'ink' : 'muted'} className="flex-1">
          {note || t('note.add')}
        </Text>
        <Icon icon={Pencil} size={16} color="muted" />
      </Touchable>
    </Card>
  );
}
