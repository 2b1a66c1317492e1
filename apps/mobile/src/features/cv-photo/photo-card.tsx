import type { OwnCv } from '@onhand/core/contract/own-cv';
import { useMutation } from '@tanstack/react-query';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { storeServerCv } from '@/features/own-cv/queries';
import { callApi } from '@/lib/api/call-api';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirmAction } from '@/ui/confirm';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { showErrorToast } from '@/ui/toast';

import { replacePhoto, useUploadStore } from './upload-photo';

/** The photo is not part of the identity section: each change goes straight to the server. */
export function PhotoCard({ cv }: { cv: OwnCv }): ReactNode {
  const { t } = useTranslation('editor', { keyPrefix: 'photo' });
  const { t: tCommon } = useTranslation();
  const { stage, sentFraction } = useUploadStore();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const removal = useMutation({
    mutationFn: () => callApi('DELETE /me/photo'),
    onSuccess: storeServerCv,
    onError: showErrorToast,
  });
  const isBusy = stage !== null || removal.isPending;

  async function takePhoto(): Promise<void> {
    const { granted } = await requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    if (granted) await replacePhoto('camera');
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar name={cv.first_name || '?'} photoUrl={cv.photo_url} size={80} />
        <View className="shrink grow basis-[8rem] gap-1">
          <Text variant="bodyStrong">{t('title')}</Text>
          <Text role="status" variant="small" color="muted">
            {t(stage ?? 'hint')}
          </Text>
        </View>
        {cv.photo_url !== null && (
          <IconButton
            icon={Trash}
            iconSize={20}
            label={t('remove')}
            isDisabled={isBusy}
            onPress={() => void confirmRemoval()}
            className="absolute -right-2 -top-3"
          />
        )}
      </View>
      {stage && <ProgressBar percent={sentFraction * 100} label={t(stage)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          icon={Camera}
          label={t('camera')}
          isDisabled={isBusy}
          onPress={() => void takePhoto().catch(showErrorToast)}
          className="max-w-full grow"
        />
        <Button
          variant="soft"
          icon={Images}
          label={t('library')}
          isDisabled={isBusy}
          onPress={() => void replacePhoto('library')}
          className="max-w-full grow"
        />
      </View>
      {isCameraDenied && (
        <Banner
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          action={{ label: tCommon('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Card>
  );
}
