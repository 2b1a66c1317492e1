import { MINUTE_MS } from '@onhand/core/durations';
import { create } from 'zustand';

import { announceSave } from '@/features/own-cv/announce-save';
import { callApi } from '@/lib/api/call-api';
import { i18n } from '@/lib/i18n/i18n';
import { showErrorToast, showToast } from '@/ui/toast';

import { pickPhoto, preparePhoto, readPendingPhoto, type PhotoSource } from './pick-photo';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

interface UploadState {
  stage: 'preparing' | 'uploading' | null;
  sentFraction: number;
}

const IDLE_STATE: UploadState = { stage: null, sentFraction: 0 };

/** Outside React, because an upload continues after its screen has closed. */
export const useUploadStore = create<UploadState>(() => IDLE_STATE);

async function uploadPhoto(getImageUri: () => Promise<string | undefined>): Promise<void> {
  try {
    const imageUri = await getImageUri();
    if (!imageUri) return;
    useUploadStore.setState({ stage: 'preparing' });
    const file = await preparePhoto(imageUri);
    useUploadStore.setState({ stage: 'uploading' });
    const request = callApi('PUT /me/photo', {
      file,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (sentFraction) => useUploadStore.setState({ sentFraction }),
    });
    await request.then(announceSave, showErrorToast);
  } catch {
    // The picker and the decoder both reject a file that is not an image.
    showToast(i18n.t('errors:api.invalid_photo'), 'error');
  }
  useUploadStore.setState(IDLE_STATE);
}

/** Picks and uploads a photo. A failure shows a toast and leaves the current photo in place. */
export function replacePhoto(source: PhotoSource): Promise<void> {
  return uploadPhoto(() => pickPhoto(source));
}

/** Uploads a photo that was picked while Android had ended the app. */
export function uploadPendingPhoto(): Promise<void> {
  return uploadPhoto(readPendingPhoto);
}
