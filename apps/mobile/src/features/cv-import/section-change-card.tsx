import type { CvContent, CvSection } from '@onhand/core/cv/content';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionLines } from '@/features/cv-forms/use-section-lines';
import type { EditableCv } from '@/features/own-cv/editable-cv';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Icon, type IconComponent } from '@/ui/icon';
import { ListGroup } from '@/ui/list';
import { SwitchRow } from '@/ui/switch-row';
import { Text, type TextColor } from '@/ui/text';

import { findSectionIssue } from './merge-draft';

interface ChangedLinesProps {
  label: string;
  icon: IconComponent;
  color: TextColor;
  lines: readonly string[];
}

function ChangedLines({ label, icon, color, lines }: ChangedLinesProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <View className="gap-1">
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
      {lines.map((line, index) => (
        <View key={index} className="flex-row gap-1.5">
          <View className="pt-1">
            <Icon icon={icon} size={16} color={color} />
          </View>
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </View>
  );
}

interface SectionChangeCardProps {
  section: CvSection;
  savedCv: CvContent;
  mergedCv: EditableCv;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
  onEdit: () => void;
}

/** What saving `section` would add to the CV and remove from it. */
export function SectionChangeCard({
  section,
  savedCv,
  mergedCv,
  isSelected,
  onSelectedChange,
  onEdit,
}: SectionChangeCardProps): ReactNode {
  const { t } = useTranslation(['documents', 'editor']);
  const savedLines = useSectionLines(savedCv, section);
  const mergedLines = useSectionLines(mergedCv, section);
  const addedLines = mergedLines.filter((line) => !savedLines.includes(line));
  const removedLines = savedLines.filter((line) => !mergedLines.includes(line));
  const issue = findSectionIssue(mergedCv, section);
  const title = t(`editor:sections.${section}`);

  return (
    <ListGroup role="group" aria-label={title}>
      <SwitchRow
        title={title}
        subtitle={isSelected ? undefined : t('review.skipped')}
        value={isSelected}
        onChange={onSelectedChange}
      />
      <View className="gap-3 py-3">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-3">
            <ChangedLines
              label={t(isSelected ? 'review.adds' : 'review.wouldAdd')}
              color={isSelected ? 'brand' : 'muted'}
              icon={Plus}
              lines={addedLines}
            />
            <ChangedLines
              label={t(isSelected ? 'review.replaces' : 'review.wouldReplace')}
              color={isSelected ? 'danger' : 'muted'}
              icon={Minus}
              lines={removedLines}
            />
          </View>
          {isSelected && (
            <IconButton
              variant="soft"
              icon={Pencil}
              iconSize={20}
              label={t('review.edit', { section: title })}
              onPress={onEdit}
            />
          )}
        </View>
        {isSelected && issue && <Banner message={t(`review.issues.${issue}`)} />}
      </View>
    </ListGroup>
  );
}
