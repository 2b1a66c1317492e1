import { useWindowDimensions } from 'react-native';

/** The user's text size, as a multiple of the normal one. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
