import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      label={t('clear')}
      onPress={() => props.onChangeText('')}
      className="-mr-3"
    />
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
