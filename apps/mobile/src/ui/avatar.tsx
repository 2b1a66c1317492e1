import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { resolveApiUrl } from '@/lib/api/api-url';

import { CoverImage } from './cover-image';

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
        <CoverImage
          uri={resolveApiUrl(photoUrl)}
          placeholderUri={thumbnailUrl ? resolveApiUrl(thumbnailUrl) : undefined}
          onError={() => setFailedUrl(photoUrl)}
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
