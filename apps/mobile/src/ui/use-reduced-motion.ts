import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for reduced motion. One subscription serves every component. */
export const useReducedMotion = create<boolean>((setIsEnabled) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setIsEnabled(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => setIsEnabled(isEnabled));
  return false;
});
