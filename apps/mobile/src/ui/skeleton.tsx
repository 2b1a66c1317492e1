import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from './pulse';

/** A grey block, sized by `className`, in the shape of content that is loading. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-control bg-line', className)} />;
}

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses the skeletons inside it, and exposes them as one "Loading" element. */
export function SkeletonGroup({ className, children }: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Pulse>
        <View className={className}>{children}</View>
      </Pulse>
    </View>
  );
}
