import { Link } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '@/ui/text';

interface InlineLinkProps {
  href: string;
  variant: 'bodyStrong' | 'smallStrong';
  children?: ReactNode;
}

export function InlineLink({ href, variant, children }: InlineLinkProps): ReactNode {
  return (
    <Link push href={href}>
      <Text variant={variant} color="brand" className="underline">
        {children}
      </Text>
    </Link>
  );
}
