import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2.5 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
