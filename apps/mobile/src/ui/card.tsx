import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Outlines the card whose detail is open beside the list. */
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted, className, ...viewProps }: CardProps): ReactNode {
  const cardClassName = clsx(
    'rounded-card border bg-surface p-4',
    isHighlighted ? 'border-brand' : 'border-line',
    className,
  );
  if (onPress) return <Touchable onPress={onPress} className={cardClassName} {...viewProps} />;
  return <View className={cardClassName} {...viewProps} />;
}
