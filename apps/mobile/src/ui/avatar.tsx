import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { resolveApiUrl } from '@/lib/api/api-url';

const TINT_CLASSES = ['bg-tint-rose', 'bg-tint-green', 'bg-tint-violet', 'bg-tint-blue'];

interface AvatarProps {
  name: string;
  /** A `photo_url` as the API returns it, or a local file URI. */
  photoUrl?: string | null;
  /** A cached thumbnail, shown while `photoUrl` loads. */
  thumbnailUrl?: string | null;
  size?: number;
  isRound?: boolean;
}

/** A photo, or the initial on a tinted tile. Decorative: the name is always written beside it. */
export function Avatar({
  name,
  photoUrl,
  thumbnailUrl,
  size = 64,
  isRound = false,
}: AvatarProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const [initial = ''] = name.trim().toUpperCase();
  const tintClass = TINT_CLASSES[(initial.codePointAt(0) ?? 0) % TINT_CLASSES.length];

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden', tintClass)}
      style={{ width: size, height: size, borderRadius: size / (isRound ? 2 : 4) }}
    >
      {photoUrl && photoUrl !== failedUrl ? (
        <Image
          source={resolveApiUrl(photoUrl)}
          placeholder={thumbnailUrl ? { uri: resolveApiUrl(thumbnailUrl) } : undefined}
          placeholderContentFit="cover"
          recyclingKey={photoUrl}
          accessibilityLabel=""
          onError={() => setFailedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          allowFontScaling={false}
          className="font-extrabold text-ink"
          style={{ fontSize: size * 0.42 }}
        >
          {initial}
        </Text>
      )}
    </View>
  );
}
