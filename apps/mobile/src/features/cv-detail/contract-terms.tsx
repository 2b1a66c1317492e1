import type { CvContent } from '@onhand/core/cv/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSalary } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

interface ContractTermsProps {
  terms: Pick<CvContent, 'contract_types' | 'salary_amount' | 'salary_period'>;
}

/** The contract types and the expected salary. */
export function ContractTerms({ terms }: ContractTermsProps): ReactNode {
  const { t } = useTranslation('cv');
  const locale = useLocale();
  const { contract_types, salary_amount, salary_period } = terms;
  const hasSalary = salary_amount !== null && salary_period !== null;
  if (contract_types.length === 0 && !hasSalary) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {contract_types.map((contractType) => (
        <Tag key={contractType} label={t(`contractTypes.${contractType}`)} />
      ))}
      {hasSalary && (
        <Text variant="bodyStrong" className="ml-auto">
          {formatSalary(salary_amount, salary_period, locale)}
        </Text>
      )}
    </View>
  );
}
