import { isCertificate, translateSkill } from '@onhand/core/catalog/skills';
import type { PublicCv } from '@onhand/core/contract/candidates';
import type { Experience } from '@onhand/core/cv/content';
import Award from 'lucide-react-native/icons/award';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMonthRange, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { AvailabilityCard } from './availability-card';
import { CvHeader } from './cv-header';

function ExperienceRow({ experience }: { experience: Experience }): ReactNode {
  const locale = useLocale();
  const { title, employer, start_month, end_month, description } = experience;
  const period = formatMonthRange(start_month, end_month, locale);
  return (
    <>
      <ListRow title={title} subtitle={joinDetails([employer, period])} />
      {description !== '' && (
        <Text variant="small" className="-mt-2 pb-3">
          {description}
        </Text>
      )}
    </>
  );
}

interface CvBodyProps {
  cv: Omit<PublicCv, 'can_call'>;
  thumbnailUrl?: string | null;
  /** A button below the header. */
  action?: ReactNode;
}

/** A whole CV as recruiters read it, without its empty sections. It also accepts an `OwnCv`. */
export function CvBody({ cv, thumbnailUrl, action }: CvBodyProps): ReactNode {
  const { t } = useTranslation('cvDetail');
  const locale = useLocale();
  const { verified_shift_count: shiftCount = 0 } = cv;

  return (
    <View className="gap-4">
      <CvHeader summary={cv} thumbnailUrl={thumbnailUrl} />
      {shiftCount > 0 && (
        <View className="flex-row">
          <Tag icon={BadgeCheck} label={t('verifiedShifts', { count: shiftCount })} />
        </View>
      )}
      {action}
      {cv.motivation !== '' && (
        <Card>
          <Text>{cv.motivation}</Text>
        </Card>
      )}
      {cv.slots.length > 0 && (
        <Section title={t('sections.availability')}>
          <AvailabilityCard slots={cv.slots} />
        </Section>
      )}
      {cv.experiences.length > 0 && (
        <Section title={t('sections.experience')}>
          <ListGroup>
            {cv.experiences.map((experience) => (
              <ExperienceRow key={experience.id} experience={experience} />
            ))}
          </ListGroup>
        </Section>
      )}
      {cv.skills.length > 0 && (
        <Section title={t('sections.skills')}>
          <View className="flex-row flex-wrap gap-1.5">
            {cv.skills.map((skill) => (
              <Tag
                key={skill}
                label={translateSkill(skill, locale)}
                icon={isCertificate(skill) ? Award : undefined}
              />
            ))}
          </View>
        </Section>
      )}
      {cv.education.length > 0 && (
        <Section title={t('sections.education')}>
          <ListGroup>
            {cv.education.map(({ id, title, school, year }) => (
              <ListRow key={id} title={title} subtitle={joinDetails([school, String(year)])} />
            ))}
          </ListGroup>
        </Section>
      )}
    </View>
  );
}
