import { PRODUCT_NAME } from '@onhand/core/product';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { AuthenticatorCode } from './authenticator-codes';
import type { ReceivedMail } from './mailbox';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body {
    max-width: 640px; margin: 0 auto; padding: 32px 16px; overflow-wrap: anywhere;
    background: light-dark(#f7f5f0, #0f1513); color: light-dark(#17201c, #eef2ef);
  }
  h1, h2, p { margin: 0; }
  h2 { margin: 4px 0 8px; font-size: 22px; color: light-dark(#0b6b4f, #5fd3a8); }
  article, aside {
    margin-top: 16px; padding: 20px; border-radius: 20px; white-space: pre-line;
    border: 1px solid light-dark(#e5e1d8, #2a3531); background: light-dark(#fff, #19211e);
  }
  .muted { color: light-dark(#59645e, #a3b0a9); }
`;

/** Replaces the list only when it has changed, so that a code stays selected while it is copied. */
const REFRESH_SCRIPT = `
  setInterval(async () => {
    const response = await fetch(location.href).catch(() => null);
    if (!response?.ok) return;
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const [shownList, latestList] = [document, page].map((root) => root.querySelector('main'));
    if (!shownList.isEqualNode(latestList)) shownList.replaceWith(latestList);
  }, 1000);
`;

function MailCard({ mail }: { mail: ReceivedMail }): VNode {
  return (
    <article>
      <p class="muted">
        To {mail.to} · {mail.receivedAt.toLocaleTimeString('en-GB')}
      </p>
      <h2>{mail.subject}</h2>
      <p>{mail.text}</p>
    </article>
  );
}

export function renderMailboxPage(mails: ReceivedMail[], codes: AuthenticatorCode[]): string {
  const title = `${PRODUCT_NAME} mailbox`;
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <header>
          <h1>{title}</h1>
          <p class="muted">In development, every email arrives here instead of being sent.</p>
        </header>
        <main>
          <aside>
            {codes.map(({ email, code }) => (
              <p>
                <span class="muted">Authenticator code of {email}:</span> <strong>{code}</strong>
              </p>
            ))}
          </aside>
          {mails.length === 0 && (
            <article>
              No email yet. Ask for a sign-in code in the app, and it will appear here.
            </article>
          )}
          {mails.map((mail) => (
            <MailCard mail={mail} />
          ))}
        </main>
        <script dangerouslySetInnerHTML={{ __html: REFRESH_SCRIPT }} />
      </body>
    </html>
  );
  return `<!doctype html>${renderToString(page)}`;
}
