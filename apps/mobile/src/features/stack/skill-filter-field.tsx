import {
  getSkillKey,
  listSuggestedSkills,
  searchSkills,
  translateSkill,
} from '@onhand/core/catalog/skills';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { appendSkill } from '@/lib/form/append-skill';
import { useBoundField } from '@/lib/form/form-context';
import { useLocale } from '@/lib/i18n/locale';
import { Chip, ChipGroup, RemovableChip } from '@/ui/chip';
import { SearchField } from '@/ui/search-field';

import type { SkillInput } from './filter-form';

const MAX_SUGGESTION_COUNT = 8;

/** Suggests the skills of `activityId` until the user types. */
export function SkillFilterField({ activityId }: { activityId: number | undefined }): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const { value, error, onChange } = useBoundField<SkillInput>();
  const { labels, draft } = value;

  const selectedKeys = new Set(labels.map(getSkillKey));
  const matches =
    draft.trim() === ''
      ? listSuggestedSkills(activityId ? [activityId] : [], locale)
      : searchSkills(draft, locale, MAX_SUGGESTION_COUNT);
  const suggestions = matches.filter((label) => !selectedKeys.has(getSkillKey(label)));

  function addSkill(label: string): void {
    onChange({ labels: appendSkill(labels, label), draft: '' });
  }

  return (
    <View className="gap-1.5">
      <SearchField
        isLabelHidden={false}
        label={t('filters.skills')}
        placeholder={t('filters.skillsPlaceholder')}
        enterKeyHint="done"
        submitBehavior="submit"
        value={draft}
        error={error}
        onChangeText={(text) => onChange({ labels, draft: text })}
        onSubmitEditing={() => addSkill(draft)}
      />
      <ChipGroup label={t('filters.skillChoices')}>
        {labels.map((label) => (
          <RemovableChip
            key={label}
            label={translateSkill(label, locale)}
            onRemove={() => onChange({ labels: labels.filter((other) => other !== label), draft })}
          />
        ))}
        {suggestions.map((label) => (
          <Chip key={label} icon={Plus} label={label} onPress={() => addSkill(label)} />
        ))}
      </ChipGroup>
    </View>
  );
}
