import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

interface InlineLinkProps {
  href: string;
  children?: ReactNode;
}

/** Inherits its size from the enclosing text. */
export function InlineLink({ href, children }: InlineLinkProps): ReactNode {
  return (
    <Link push href={href}>
      <Text className="font-semibold text-brand underline">{children}</Text>
    </Link>
  );
}
