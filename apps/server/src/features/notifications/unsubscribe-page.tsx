// tsx reads no workspace tsconfig.json when it runs from the repository root.
/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import { renderToString } from 'preact-render-to-string';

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

export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #f7f5f0; --surface: #ffffff; --line: #e5e1d8; --ink: #17201c;
    --muted: #59645e; --brand: #0b6b4f; --on-brand: #ffffff;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f1513; --surface: #19211e; --line: #2a3531; --ink: #eef2ef;
      --muted: #a3b0a9; --brand: #5fd3a8; --on-brand: #06281d;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 16px;
    background: var(--background); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif;
  }
  main {
    display: grid; gap: 16px; width: 100%; max-width: 28rem; padding: 24px;
    border: 1px solid var(--line); border-radius: 20px; background: var(--surface);
  }
  header { color: var(--brand); font-size: 1.125rem; font-weight: 800; }
  h1 { font-size: 1.375rem; font-weight: 800; line-height: 1.25; }
  p { color: var(--muted); }
  a, button {
    display: block; width: 100%; padding: 14px 16px; border: 0; border-radius: 14px;
    background: var(--brand); color: var(--on-brand); font: inherit; font-weight: 600;
    text-align: center; text-decoration: none; cursor: pointer; outline-offset: 2px;
  }
  a:active, button:active { opacity: 0.8; }
`;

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
      <body>
        <main>
          <header>{PRODUCT_NAME}</header>
          <h1>{title}</h1>
          <p>{body}</p>
          {state === 'confirm' ? (
            <form method="post">
              <button>{action}</button>
            </form>
          ) : (
            <a href="/">{action}</a>
          )}
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
