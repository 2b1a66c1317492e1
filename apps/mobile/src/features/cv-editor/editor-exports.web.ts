import { lazy } from 'react';

export function loadEditorChunk(): Promise<typeof import('./editor-chunk')> {
  return import('./editor-chunk');
}

export const EditSectionScreen = lazy(async () => ({
  default: (await loadEditorChunk()).EditSectionScreen,
}));

export const MyCvScreen = lazy(async () => ({ default: (await loadEditorChunk()).MyCvScreen }));
