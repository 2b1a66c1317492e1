import type { Conversation } from '@onhand/core/contract/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VerifiedMark } from '@/features/verification/verified-mark';
import { joinDetails } from '@/lib/i18n/format';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useCounterpartName } from '../counterpart';

/** Names the counterpart. For a candidate whose CV is visible, it is also the link to that CV. */
export function ThreadTitle({ counterpart }: Pick<Conversation, 'counterpart'>): ReactNode {
  const { t } = useTranslation(['chat', 'contact']);
  const name = useCounterpartName(counterpart);

  function getSubtitle(): string | undefined {
    switch (counterpart?.role) {
      case 'recruiter': {
        if (counterpart.is_verified) return undefined;
        const { business_type: type, contact_name } = counterpart;
        const typeLabel = type === 'other' ? undefined : t(`contact:businessTypes.${type}`);
        return joinDetails([typeLabel, contact_name]);
      }
      case 'seeker':
        return counterpart.can_view_cv ? t('thread.viewCv') : undefined;
      case 'support':
        return t('support.title');
      case undefined:
        return undefined;
    }
  }

  const subtitle = getSubtitle();
  const content = (
    <View>
      <Text variant="lead" headingLevel={1} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {name}
      </Text>
      {counterpart?.role === 'recruiter' && (
        <VerifiedMark business={counterpart} detail={counterpart.contact_name} />
      )}
      {subtitle ? (
        <Text
          variant="smallStrong"
          color={counterpart?.role === 'recruiter' ? 'muted' : 'brand'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  if (counterpart?.role !== 'seeker' || !counterpart.can_view_cv) return content;
  return <Touchable onPress={() => router.navigate(`/cv/${counterpart.id}`)}>{content}</Touchable>;
}
