import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CoverImageProps } from './cover-image-types';

export function CoverImage({ uri, placeholderUri, onError }: CoverImageProps): ReactNode {
  return (
    <Image
      source={uri}
      placeholder={placeholderUri ? { uri: placeholderUri } : undefined}
      placeholderContentFit="cover"
      recyclingKey={uri}
      accessibilityLabel=""
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
