import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from './button';
import { ConfirmHost } from './confirm';
import { ModalFrame } from './modal-frame';
import { Text } from './text';
import { SheetToastHost } from './toast';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Fills the height and leaves padding and scrolling to `children`, such as a virtualised list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, footer, children, ...frameProps }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const hosts = (
    <>
      <SheetToastHost />
      <ConfirmHost onOpenChange={setIsConfirmOpen} />
    </>
  );

  return (
    <ModalFrame
      {...frameProps}
      label={title}
      isCovered={isConfirmOpen}
      overlay={frameProps.isOpen && hosts}
    >
      <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2 pt-3">
        <Text variant="subtitle" headingLevel={2} className="min-w-0 flex-1">
          {title}
        </Text>
        <IconButton icon={X} label={t('close')} onPress={frameProps.onClose} />
      </View>
      {frameProps.isFullHeight ? (
        <View className="flex-1">{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4 pt-1">
          {children}
        </ScrollView>
      )}
      {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
    </ModalFrame>
  );
}
