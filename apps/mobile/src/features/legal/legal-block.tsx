import type { TextBlock, TextSpan } from '@onhand/core/contract/legal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

import { InlineLink } from './inline-link';

const LIST_INDENT = 20;

const TEXT_PROPS = {
  heading: { variant: 'heading', headingLevel: 2, className: 'flex-1 pt-4' },
  subheading: { variant: 'bodyStrong', headingLevel: 3, className: 'flex-1 pt-2' },
  paragraph: { className: 'flex-1' },
} as const;

function LegalSpan({ span }: { span: TextSpan }): ReactNode {
  if (span.href) {
    return <InlineLink href={span.href}>{span.text}</InlineLink>;
  }
  return span.is_strong ? <Text variant="bodyStrong">{span.text}</Text> : span.text;
}

export function LegalBlock({ block }: { block: TextBlock }): ReactNode {
  const { kind, spans, list_depth: depth, list_marker: marker } = block;
  return (
    <View className="flex-row" style={{ paddingLeft: (marker ? depth - 1 : depth) * LIST_INDENT }}>
      {marker ? (
        <Text color="muted" className="pr-1" style={{ minWidth: LIST_INDENT }}>
          {marker}
        </Text>
      ) : null}
      <Text {...TEXT_PROPS[kind]}>
        {spans.map((span, index) => (
          <LegalSpan key={index} span={span} />
        ))}
      </Text>
    </View>
  );
}
