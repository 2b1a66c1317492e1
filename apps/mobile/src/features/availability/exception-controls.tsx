import type { AvailabilityException } from '@onhand/core/contract/availability';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatHours } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { IconButton } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { ListGroup, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { showErrorToast } from '@/ui/toast';

import { ExceptionForm } from './exception-form';
import { listPresets, type ExceptionPreset } from './exception-presets';
import { deleteException, exceptionsQuery, saveException } from './exception-queries';

const KIND_ICONS = { free: CalendarCheck, blocked: CalendarX, away: CalendarClock };

function PresetChip({ name, fields, savedId }: ExceptionPreset): ReactNode {
  const { t } = useTranslation('availability');
  const toggle = useMutation({
    mutationFn: () =>
      savedId ? deleteException(savedId) : saveException({ ...fields, id: randomUUID() }),
    onError: showErrorToast,
  });
  return (
    <Chip
      label={t(`presets.${name}`)}
      isSelected={savedId !== undefined}
      onPress={() => {
        if (!toggle.isPending) toggle.mutate();
      }}
    />
  );
}

function ExceptionRow({ id, kind, date, start_time, end_time }: AvailabilityException): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const locale = useLocale();
  const removal = useMutation({ mutationFn: deleteException, onError: showErrorToast });
  const title = t(`titles.${kind}`, { date: formatDate(date, locale) });
  const hours =
    start_time && end_time ? formatHours({ start_time, end_time }, locale) : t('wholeDay');

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={title}
      subtitle={kind === 'away' ? t('returnHint') : hours}
      trailing={
        <IconButton
          icon={X}
          iconSize={20}
          label={t('common:removeItem', { label: title })}
          isLoading={removal.isPending}
          onPress={() => removal.mutate(id)}
          className="-mr-2"
        />
      }
    />
  );
}

/** Dated exceptions to the weekly slots. Like the switch, they are never queued offline. */
export function ExceptionControls({ isAvailable }: { isAvailable: boolean }): ReactNode {
  const { t } = useTranslation('availability');
  const { data: list } = useQuery(exceptionsQuery);
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!list) return null;
  const closeForm = (): void => setIsFormOpen(false);

  return (
    <>
      <ChipGroup label={t('title')}>
        {isAvailable &&
          listPresets(list).map((preset) => <PresetChip key={preset.name} {...preset} />)}
        <Chip
          label={t(isAvailable ? 'otherDates' : 'setReturnDate')}
          onPress={() => setIsFormOpen(true)}
        />
      </ChipGroup>
      {list.items.length > 0 && (
        <ListGroup>
          {list.items.map((exception) => (
            <ExceptionRow key={exception.id} {...exception} />
          ))}
        </ListGroup>
      )}
      <Sheet title={t('title')} isOpen={isFormOpen} onClose={closeForm}>
        <ExceptionForm today={list.today} onSaved={closeForm} />
      </Sheet>
    </>
  );
}
