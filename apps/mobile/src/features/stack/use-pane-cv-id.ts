import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useIsWide } from '@/ui/use-is-wide';

import type { Stack } from './use-stack';

/**
 * Returns the id of the CV beside the list, which defaults to the first card's. The default is
 * written to the address, so that sign-in returns to the same CV even if the order has changed.
 */
export function usePaneCvId({ cards, isRefetching }: Stack): string | undefined {
  const isWide = useIsWide();
  const { cv: addressId } = useLocalSearchParams<{ cv?: string }>();
  const cvId = isWide ? (addressId ?? cards[0]?.id) : undefined;

  useFocusEffect(
    useCallback(() => {
      if (cvId && !addressId && !isRefetching) router.setParams({ cv: cvId });
    }, [addressId, cvId, isRefetching]),
  );
  return cvId;
}
