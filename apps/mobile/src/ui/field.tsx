import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the context already explains the control. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while present. */
  error?: string;
}

interface FieldLayoutProps extends FieldProps {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  messageId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  messageId,
  counter,
  children,
}: FieldLayoutProps): ReactNode {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="smallStrong">{label}</Text>}
      {children}
      {message || counter ? (
        <View className="flex-row gap-3">
          <Text
            id={messageId}
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'muted'}
            className="flex-1"
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}
