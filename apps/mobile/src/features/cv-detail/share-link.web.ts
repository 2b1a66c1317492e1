import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/ui/toast';

/** Opens the browser's share sheet, or copies `url` where there is none. */
export async function shareLink(title: string, url: string): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    showToast(i18n.t('linkCopied', { ns: 'cvDetail' }));
    return;
  }
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
}
