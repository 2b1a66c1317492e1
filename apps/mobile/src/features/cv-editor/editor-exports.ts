// Phones have a single bundle, so nothing is loaded lazily.
import { formatPhone } from './editor-chunk';

export { EditSectionScreen, MyCvScreen } from './editor-chunk';

export function loadEditorChunk(): Promise<{ formatPhone: typeof formatPhone }> {
  return Promise.resolve({ formatPhone });
}
