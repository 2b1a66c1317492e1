import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { CvSection } from '@onhand/core/cv/content';
import type { OutboxEntry } from '@onhand/core/outbox/entries';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionLines } from '@/features/cv-forms/use-section-lines';
import { openSection } from '@/features/own-cv/open-section';
import { Icon } from '@/ui/icon';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { SectionXp } from './section-xp';

function SyncBadge({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('editor');
  const label = t(`sync.status.${entry.state.status}`);
  if (entry.state.status === 'pending')
    return <Tag tone="neutral" icon={CloudUpload} label={label} />;
  return <Tag tone="danger" icon={CircleAlert} label={label} />;
}

interface SectionRowProps {
  cv: OwnCv;
  section: CvSection;
  entry: OutboxEntry | undefined;
}

export function SectionRow({ cv, section, entry }: SectionRowProps): ReactNode {
  const { t } = useTranslation('editor');
  const lines = useSectionLines(cv, section);
  const hasTitledRows = section === 'experiences' || section === 'education';
  const summaryItems = hasTitledRows ? cv[section].map(({ title }) => title) : lines;
  return (
    <Touchable onPress={() => openSection(section)} className="flex-row items-center gap-2 py-3">
      <View className="flex-1">
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong" className="shrink">
            {t(`sections.${section}`)}
          </Text>
          {entry ? <SyncBadge entry={entry} /> : <SectionXp cv={cv} section={section} />}
        </View>
        <Text variant="small" color="muted" numberOfLines={2}>
          {summaryItems.join(', ') || t(`requirements.${section}`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}
