import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface KeyboardScrollLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  footer: ReactNode;
  children: ReactNode;
}
