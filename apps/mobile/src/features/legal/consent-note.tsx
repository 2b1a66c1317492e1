import { MINIMUM_AGE } from '@onhand/core/contract/legal';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/ui/text';

import { InlineLink } from './inline-link';

export function ConsentNote(): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
      <Trans
        t={t}
        i18nKey="consent"
        values={{ age: MINIMUM_AGE }}
        components={{
          terms: <InlineLink href="/about/terms" />,
          privacy: <InlineLink href="/about/privacy" />,
        }}
      />
    </Text>
  );
}
