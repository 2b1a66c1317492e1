import type { TextInputProps } from 'react-native';

/** Safari ends an input method's composition with an Enter that has only this code to show it. */
const COMPOSITION_KEY_CODE = 229;

function isSubmitKey(event: object): boolean {
  if (!(event instanceof KeyboardEvent)) return false;
  const isComposing = event.isComposing || event.keyCode === COMPOSITION_KEY_CODE;
  return event.key === 'Enter' && !event.shiftKey && !isComposing;
}

/** Enter sends and Shift+Enter inserts a line, except on a touch screen's keyboard. */
export function getComposerInputProps(onSubmit: () => void): TextInputProps {
  return {
    numberOfLines: CSS.supports('field-sizing', 'content') ? 1 : 2,
    onKeyPress(event) {
      if (!isSubmitKey(event.nativeEvent) || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
