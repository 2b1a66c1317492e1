import type { ErrorCode } from '@onhand/core/contract/errors';
import type { VNode } from 'preact';
import { PATHS } from '../paths';
import { DialogPage } from './document';
import { ERROR_TEXTS } from './error-texts';
import { defineTexts, useTexts } from './page-context';

const TEXTS = defineTexts({
  en: { title: 'Page unavailable', openInbox: 'Open the inbox' },
  fr: { title: 'Page indisponible', openInbox: 'Ouvrir la messagerie' },
});

export function ErrorPage({ code }: { code: ErrorCode }): VNode {
  const texts = useTexts(TEXTS);
  const errorTexts = useTexts(ERROR_TEXTS);
  return (
    <DialogPage title={texts.title}>
      <p class="muted">{errorTexts.byCode[code] ?? errorTexts.unknown}</p>
      <a class="button" href={PATHS.inbox}>
        {texts.openInbox}
      </a>
    </DialogPage>
  );
}
