import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';

import { loadNewRelease, subscribeToNewRelease } from './releases';

/** Offers a new release of the web app. The page never reloads unless the user asks. */
export function UpdatePrompt(): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => subscribeToNewRelease(() => setIsVisible(true)), []);

  if (!isVisible) return null;
  return (
    <View role="status" className="flex-row items-center gap-1 bg-brand-soft py-2 pl-4 pr-1">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="smallStrong" color="brand" className="shrink grow basis-28">
          {t('update.message')}
        </Text>
        <Button label={t('update.action')} onPress={() => void loadNewRelease()} />
      </View>
      <IconButton icon={X} label={t('update.dismiss')} onPress={() => setIsVisible(false)} />
    </View>
  );
}
