// tsx reads no workspace tsconfig.json when it runs from the repository root.
/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import { renderToString } from 'preact-render-to-string';
import { BASE_STYLES } from '../../http/page-styles';
import { buildFontFaceRules } from '../page-assets/page-assets';
import { UNSUBSCRIBE_PATH } from './unsubscribe-token';

type PageState = 'confirm' | 'done' | 'invalid';

const TEXTS: Record<Locale, Record<PageState, { title: string; body: string; action: string }>> = {
  en: {
    confirm: {
      title: 'Turn off notifications?',
      body: 'You will get no more notifications, by email or on your phone. Messages will still arrive in the app.',
      action: 'Turn off notifications',
    },
    done: {
      title: 'Notifications are off',
      body: 'You can turn them back on at any time in Settings.',
      action: `Open ${PRODUCT_NAME}`,
    },
    invalid: {
      title: 'This link does not work',
      body: 'It is incomplete, or the account has been deleted. You can also turn off notifications in Settings.',
      action: `Open ${PRODUCT_NAME}`,
    },
  },
  fr: {
    confirm: {
      title: 'Désactiver les notifications\u00a0?',
      body: 'Vous ne recevrez plus de notifications, ni par e-mail ni sur votre téléphone. Vos messages continueront d’arriver dans l’application.',
      action: 'Désactiver les notifications',
    },
    done: {
      title: 'Notifications désactivées',
      body: 'Vous pouvez les réactiver à tout moment dans les réglages.',
      action: `Ouvrir ${PRODUCT_NAME}`,
    },
    invalid: {
      title: 'Ce lien ne fonctionne pas',
      body: 'Il est incomplet, ou le compte a été supprimé. Vous pouvez aussi désactiver les notifications dans les réglages.',
      action: `Ouvrir ${PRODUCT_NAME}`,
    },
  },
};

export const PAGE_STYLES = buildFontFaceRules(UNSUBSCRIBE_PATH) + BASE_STYLES;

export function renderUnsubscribePage(locale: Locale, state: PageState): string {
  const { title, body, action } = TEXTS[locale][state];
  const html = renderToString(
    <html lang={locale}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${PRODUCT_NAME}`}</title>
        <style>{PAGE_STYLES}</style>
      </head>
      <body class="dialog-page">
        <main class="card">
          <header class="wordmark">{PRODUCT_NAME}</header>
          <h1>{title}</h1>
          <p class="muted">{body}</p>
          {state === 'confirm' ? (
            <form method="post">
              <button class="button">{action}</button>
            </form>
          ) : (
            <a class="button" href="/">
              {action}
            </a>
          )}
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
