import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { openDialer, type RevealedPhone } from './call-candidate';

interface PhoneSheetProps {
  phone: RevealedPhone;
  onClose: () => void;
}

export function PhoneSheet({ phone, onClose }: PhoneSheetProps): ReactNode {
  const { t } = useTranslation('contact');

  async function copyNumber(): Promise<void> {
    if (await Clipboard.setStringAsync(phone.formatted)) showToast(t('phone.copied'));
  }

  return (
    <Sheet isOpen title={t('phone.title')} onClose={onClose}>
      <Text selectable variant="title" className="py-4 text-center">
        {phone.formatted}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          icon={Copy}
          label={t('phone.copy')}
          onPress={() => void copyNumber()}
          className="grow"
        />
        <Button
          icon={Phone}
          label={t('phone.dial')}
          onPress={() => void openDialer(phone.e164)}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
