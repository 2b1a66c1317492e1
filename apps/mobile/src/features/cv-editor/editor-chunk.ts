// Everything that needs libphonenumber. Metro moves a module that two chunks import into the common
// chunk, which every web page loads, so other code reaches these only through `editor-exports`.
export { formatPhone } from '@onhand/core/validation/phone';

export { EditSectionScreen } from './edit-section-screen';
export { MyCvScreen } from './my-cv-screen';
