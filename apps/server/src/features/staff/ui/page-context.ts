import { DEFAULT_LOCALE, type Locale } from '@onhand/core/locale';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { ApiError } from '../../../lib/api-error';
import type { StaffMember } from '../accounts/members';

export interface FormFailure {
  error: ApiError;
  /** The submitted fields, not validated. */
  values: Record<string, unknown>;
}

export type QueueCounts = Record<'inbox' | 'reports' | 'verifications', number>;

interface SessionState {
  staff: StaffMember;
  now: Date;
  queueCounts: QueueCounts;
}

export const PageContext = createContext<{ locale: Locale; formFailure?: FormFailure }>({
  locale: DEFAULT_LOCALE,
});

export const SessionContext = createContext<SessionState | null>(null);

export function useLocale(): Locale {
  return useContext(PageContext).locale;
}

export function useFormFailure(): FormFailure | undefined {
  return useContext(PageContext).formFailure;
}

export function useSession(): SessionState {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider.');
  return session;
}

/** The English texts set the keys and parameters that every other language must have. */
export function defineTexts<Texts>(
  texts: { en: Texts } & Record<Exclude<Locale, 'en'>, NoInfer<Texts>>,
): Record<Locale, Texts> {
  return texts;
}

export function useTexts<Texts>(texts: Record<Locale, Texts>): Texts {
  return texts[useLocale()];
}
