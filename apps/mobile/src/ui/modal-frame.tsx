import { clsx } from 'clsx';
import { useDeferredValue, type ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingLayout } from './keyboard';
import { useIsWide } from './use-is-wide';
import { useReducedMotion } from './use-reduced-motion';

interface ModalFrameProps {
  label: string;
  isOpen: boolean;
  /** Called for the backdrop, Android's back button, VoiceOver's escape gesture and Escape. */
  onClose: () => void;
  /** Called on iOS once the closing animation has ended. */
  onDismiss?: () => void;
  isFullHeight?: boolean;
  /** Hides the frame from screen readers while another modal is above it. */
  isCovered?: boolean;
  /** Rendered over the whole window, above the panel. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` one render late, so the modal records its opener before any `autoFocus`. */
function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

/** The panel of a sheet or dialog: at the bottom on phones, centred on wide screens. */
export function ModalFrame({
  label,
  isOpen,
  onClose,
  onDismiss,
  isFullHeight = false,
  isCovered = false,
  overlay,
  children,
}: ModalFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      // Phones handle stacked modals themselves, and would also hide the nested one.
      aria-hidden={isCovered && Platform.OS === 'web'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View className="flex-1 bg-scrim">
        <KeyboardAvoidingLayout>
          <View
            className={clsx('flex-1 items-center', isWide ? 'justify-center pb-6' : 'justify-end')}
            style={{ paddingTop: insets.top + 24 }}
          >
            <View
              onAccessibilityEscape={onClose}
              className={clsx(
                'z-10 w-full shrink overflow-hidden border-line bg-background',
                isWide ? 'max-h-[720px] max-w-dialog' : 'max-w-readable',
                isWide ? 'rounded-sheet border' : 'rounded-t-sheet',
                isFullHeight && 'flex-1',
              )}
              style={{ paddingBottom: isWide ? 0 : insets.bottom }}
            >
              <DeferredContent>{children}</DeferredContent>
            </View>
            {/* After the panel in source order, so initial focus goes to the panel's controls. */}
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          </View>
        </KeyboardAvoidingLayout>
        {overlay}
      </View>
    </Modal>
  );
}
