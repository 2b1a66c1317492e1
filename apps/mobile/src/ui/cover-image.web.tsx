import type { ReactNode } from 'react';

import type { CoverImageProps } from './cover-image-types';

export function CoverImage({ uri, placeholderUri, onError }: CoverImageProps): ReactNode {
  return (
    <img
      // In a recycled row, the same element would show the previous photo until this one loads.
      key={uri}
      src={uri}
      alt=""
      decoding="async"
      onError={onError}
      className="absolute h-full w-full bg-cover bg-center object-cover"
      style={placeholderUri ? { backgroundImage: `url("${placeholderUri}")` } : undefined}
    />
  );
}
