import { RADIUS_STEPS_KM } from '@onhand/core/contract/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/ui/chip';
import { RadioGroup } from '@/ui/radio-group';
import { Sheet } from '@/ui/sheet';

import { changeSearch } from './use-stack-search';

export function RadiusChip({ radiusKm = 0 }: { radiusKm: number | undefined }): ReactNode {
  const { t } = useTranslation('stack');
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: 0, label: t('radius.cityOnly') },
    ...RADIUS_STEPS_KM.map((value) => ({ value, label: t('radius.within', { radiusKm: value }) })),
  ];

  function selectRadius(value: number): void {
    changeSearch({ radius_km: value || undefined });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        role="button"
        label={radiusKm > 0 ? t('distance', { distanceKm: radiusKm }) : t('radius.title')}
        isSelected={radiusKm > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('radius.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={t('radius.title')}
          options={options}
          value={radiusKm}
          onChange={selectRadius}
        />
      </Sheet>
    </>
  );
}
