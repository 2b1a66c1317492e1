import type { CvSection } from '@onhand/core/cv/content';
import { router } from 'expo-router';

export function openSection(section: CvSection): void {
  router.navigate(`/edit/${section}`);
}
