import { chatEndpoints } from '@onhand/core/contract/chat';
import { toFieldErrors } from '@onhand/core/validation/field-errors';
import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { useColors } from '@/ui/use-colors';

import { getComposerInputProps } from './composer-input-props';
import type { ThreadStore } from './thread-store';

const textSchema = chatEndpoints.sendMessage.body.shape.text;

interface ComposerProps {
  store: ThreadStore;
  onSend: (text: string) => void;
}

export function Composer({ store, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const draft = useStore(store, (state) => state.draft);
  const { data: text, error } = textSchema.safeParse(draft);
  const fieldError = error && toFieldErrors(error)[''];
  const errorMessage =
    fieldError && fieldError.code !== 'required' ? getFieldErrorMessage(fieldError) : undefined;

  function submitDraft(): void {
    if (!text) return;
    onSend(text);
    store.setState({ draft: '' });
  }

  return (
    <Field isLabelHidden label={t('composer.label')} error={errorMessage}>
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          value={draft}
          onChangeText={(typedText) => store.setState({ draft: typedText })}
          className={clsx(
            'max-h-36 min-h-11 min-w-0 flex-1 px-4 py-2.5 font-regular text-base text-ink',
            'rounded-[22px] border border-line bg-background focus:border-brand',
            'web:[field-sizing:content] web:placeholder:text-muted',
          )}
          {...getComposerInputProps(submitDraft)}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('composer.send')}
          isDisabled={!text}
          onPress={submitDraft}
        />
      </View>
    </Field>
  );
}
