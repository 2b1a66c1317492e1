import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Zap from 'lucide-react-native/icons/zap';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/lib/i18n/error-messages';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  success: { icon: CircleCheck, frameClasses: 'border-ink bg-ink', color: 'surface' },
  xp: { icon: Zap, frameClasses: 'border-xp bg-xp-soft', color: 'xp' },
  error: { icon: CircleAlert, frameClasses: 'border-danger bg-danger-soft', color: 'danger' },
} as const;

type ToastVariant = keyof typeof VARIANTS;

function renderToast(variant: ToastVariant, params: ToastConfigParams<unknown>): ReactNode {
  // The library keeps a dismissed toast mounted off screen, where screen readers would find it.
  if (!params.isVisible) return null;
  const { icon, frameClasses, color } = VARIANTS[variant];
  return (
    <View className="w-full max-w-dialog px-4">
      <View
        role="alert"
        className={clsx('flex-row items-center gap-2.5 rounded-control border p-3.5', frameClasses)}
      >
        <Icon icon={icon} color={color} />
        <Text variant="bodyStrong" color={color} className="flex-1">
          {params.text1}
        </Text>
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => renderToast('success', params),
  xp: (params) => renderToast('xp', params),
  error: (params) => renderToast('error', params),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The offset clears the header, so a toast never covers the back button.
  return <Toast config={toastConfig} topOffset={insets.top + 64} />;
}

export function showToast(message: string, variant: ToastVariant = 'success'): void {
  Toast.show({ type: variant, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
