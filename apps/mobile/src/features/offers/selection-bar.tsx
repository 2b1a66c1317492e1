import type { Offer } from '@onhand/core/contract/offer';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callApi } from '@/lib/api/call-api';
import { getErrorMessage } from '@/lib/i18n/error-messages';
import { useLocale } from '@/lib/i18n/locale';
import { useHardwareBack } from '@/lib/navigation/use-hardware-back';
import { useUser } from '@/lib/session/session-store';
import { BottomBar } from '@/ui/bottom-bar';
import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { useIsTextLarge } from '@/ui/use-is-text-large';

import { formatOfferTitle } from './format-offer';
import { openOfferForm, type OfferPrefill } from './offer-prefill';
import { useOfferMutation } from './offer-queries';
import type { Recipient } from './recipients';
import { describeRefusal, listUnavailableRecipients } from './refusals';
import {
  endSelection,
  startSelection,
  toggleRecipient,
  useSelectionStore,
} from './selection-store';

/** The bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_INSET = 68;

function InviteButton({ offer, recipients }: { offer: Offer; recipients: Recipient[] }): ReactNode {
  const { t } = useTranslation('offers');
  const count = recipients.length;
  const body = { candidate_ids: recipients.map(({ id }) => id) };
  const invite = useOfferMutation(
    () => callApi('POST /offers/:id/invitees', { params: { id: offer.id }, body }),
    (error) => {
      showToast(describeRefusal(error, recipients) ?? getErrorMessage(error), 'error');
      listUnavailableRecipients(error, recipients).forEach(toggleRecipient);
    },
  );

  function returnToShift(): void {
    endSelection();
    showToast(t('sent'));
    router.push(`/shift/${offer.id}`);
  }

  return (
    <Button
      label={count > 0 ? t('selection.invite', { count }) : t('selection.send')}
      isDisabled={count === 0}
      isLoading={invite.isPending}
      onPress={() => invite.mutate(undefined, { onSuccess: returnToShift })}
      className="shrink grow-[4]"
    />
  );
}

interface SelectionBarProps {
  prefill: OfferPrefill;
  /** Whether the list above has anyone to select. */
  hasCandidates: boolean;
}

/** Below a list of candidates: the button that starts a selection, then the bar that sends it. */
export function SelectionBar({ prefill, hasCandidates }: SelectionBarProps): ReactNode {
  const { t } = useTranslation(['offers', 'common']);
  const locale = useLocale();
  const isSeeker = useUser()?.role === 'seeker';
  const { purpose, recipients } = useSelectionStore();
  const count = recipients.length;
  // With large text, labelled buttons would leave no room for the list.
  const isCompact = useIsTextLarge();
  useHardwareBack(endSelection, purpose !== null);

  if (!purpose) {
    if (isSeeker || !hasCandidates) return null;
    const StartButton = isCompact ? IconButton : Button;
    return (
      <BottomBar className="absolute bottom-0 right-4 z-10 max-w-[90%] pb-3">
        <StartButton
          variant="primary"
          icon={CalendarPlus}
          label={t('offerShift')}
          onPress={() => startSelection({ type: 'new' })}
        />
      </BottomBar>
    );
  }

  const repeat = purpose.type === 'repeat' ? purpose.offer.id : undefined;
  const hint =
    purpose.type === 'invite'
      ? t('selection.inviteHint', { title: formatOfferTitle(purpose.offer, locale) })
      : t('selection.hint');
  const cancelProps = {
    variant: 'soft',
    label: t('common:cancel'),
    onPress: endSelection,
  } as const;
  return (
    <BottomBar className="gap-2 border-t border-line bg-surface px-4 pb-3 pt-2">
      <Text
        role="status"
        variant="small"
        color="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {count > 0 ? recipients.map(({ first_name }) => first_name).join(', ') : hint}
      </Text>
      <View className="flex-row items-center gap-2">
        {isCompact ? (
          <IconButton {...cancelProps} icon={X} />
        ) : (
          <Button {...cancelProps} className="grow" />
        )}
        {purpose.type === 'invite' ? (
          <InviteButton offer={purpose.offer} recipients={recipients} />
        ) : (
          <Button
            label={count > 0 ? t('selection.sendTo', { count }) : t('selection.send')}
            isDisabled={count === 0}
            onPress={() => openOfferForm(recipients, { ...prefill, repeat })}
            className="shrink grow-[4]"
          />
        )}
      </View>
    </BottomBar>
  );
}
