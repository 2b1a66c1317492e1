import type { TextInputProps } from 'react-native';

/** On phones the input grows by itself, and the return key inserts a line. */
export const getComposerInputProps: (onSubmit: () => void) => TextInputProps = () => ({});
