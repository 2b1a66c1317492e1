import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Zap from 'lucide-react-native/icons/zap';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '@/lib/i18n/error-messages';

import { useBottomBarsHeight } from './bottom-bar';
import { Icon } from './icon';
import { KeyboardStickyLayout } from './keyboard';
import { Text } from './text';

const TOAST_MARGIN = 12;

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
    <View className="pointer-events-none w-full max-w-dialog items-center px-4">
      <View
        role="alert"
        className={clsx(
          'max-w-full flex-row items-center gap-2.5 rounded-control border px-4 py-3',
          frameClasses,
        )}
      >
        <Icon icon={icon} color={color} />
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5} className="shrink">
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

/** Shows toasts above the bottom bars and the keyboard, and follows them while one is visible. */
export function ToastHost(): ReactNode {
  const bottom = Math.max(useBottomBarsHeight(), useSafeAreaInsets().bottom);
  return (
    <KeyboardStickyLayout style={{ position: 'absolute', left: 0, right: 0, bottom }}>
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
      />
    </KeyboardStickyLayout>
  );
}

/** Replaces `ToastHost` while a sheet covers it, and shows toasts on the backdrop. */
export function SheetToastHost(): ReactNode {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + TOAST_MARGIN} />;
}

export function showToast(message: string, variant: ToastVariant = 'success'): void {
  Toast.show({ type: variant, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
