import type { OwnCv } from '@onhand/core/contract/own-cv';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  listMissingRequiredSections,
  REQUIRED_SECTIONS,
} from '@/features/own-cv/required-sections';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** Leads into the guided start, while the CV lacks a section that every stack requires. */
export function GetListedCard({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('onboarding', { keyPrefix: 'invitation' });
  const missingSections = listMissingRequiredSections(cv);
  if (missingSections.length === 0) return null;
  const hasStarted = missingSections.length < REQUIRED_SECTIONS.length;

  return (
    <Card className="gap-3">
      <Text variant="subtitle" headingLevel={2}>
        {t('title')}
      </Text>
      {REQUIRED_SECTIONS.map((section) => {
        const isDone = !missingSections.includes(section);
        return (
          <View key={section} className="flex-row items-center gap-2.5">
            <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'brand' : 'muted'} />
            <Text color={isDone ? 'muted' : 'ink'} className="flex-1">
              {isDone ? t('done', { step: t(section) }) : t(section)}
            </Text>
          </View>
        );
      })}
      <Button
        label={t(hasStarted ? 'resume' : 'start')}
        onPress={() => router.navigate('/start')}
        className="mt-1"
      />
    </Card>
  );
}
