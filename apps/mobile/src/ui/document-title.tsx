import type { FunctionComponent } from 'react';

/** Only browsers have a document title. */
export const DocumentTitle: FunctionComponent<{ title: string }> = () => null;
