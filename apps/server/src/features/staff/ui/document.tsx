import { PRODUCT_NAME } from '@onhand/core/product';
import type { ComponentChildren, VNode } from 'preact';
import { PATHS } from '../paths';
import { SCRIPTS, STYLESHEET } from './assets';
import { FormAlert } from './forms';
import { useLocale } from './page-context';

interface DocumentProps {
  title: string;
  bodyClass: string;
  children: ComponentChildren;
}

export function Document({ title, bodyClass, children }: DocumentProps): VNode {
  return (
    <html lang={useLocale()}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${PRODUCT_NAME}`}</title>
        <link rel="stylesheet" href={`${PATHS.assets}/${STYLESHEET.fileName}`} />
        {/* Not deferred: htmx would then start on a timer, possibly before its extension loads. */}
        {SCRIPTS.map(({ fileName }) => (
          <script src={`${PATHS.assets}/${fileName}`} />
        ))}
      </head>
      <body class={bodyClass}>{children}</body>
    </html>
  );
}

/** A page of one card, for use without a session. */
export function DialogPage({ title, children }: Omit<DocumentProps, 'bodyClass'>): VNode {
  return (
    <Document title={title} bodyClass="dialog-page">
      <main class="card">
        <p class="wordmark">{PRODUCT_NAME}</p>
        <h1>{title}</h1>
        <FormAlert />
        {children}
      </main>
    </Document>
  );
}
