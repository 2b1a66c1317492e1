import type { StackTotal } from '@onhand/core/contract/stack';
import type { TFunction } from 'i18next';

/** "38", or "1,000+" when the server stopped counting. */
export function formatTotal({ total, is_total_capped }: StackTotal, t: TFunction<'stack'>): string {
  return t(is_total_capped ? 'total.capped' : 'total.exact', { total });
}
