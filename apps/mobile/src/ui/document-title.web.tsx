import { PRODUCT_NAME } from '@onhand/core/product';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function DocumentTitle({ title }: { title: string }): null {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${PRODUCT_NAME}`;
    }, [title]),
  );
  return null;
}
