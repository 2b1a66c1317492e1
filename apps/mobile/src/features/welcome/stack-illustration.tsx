import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

import { Portrait } from './portrait';

const CARDS = [
  { name: 'Inès', activity: 'waiter', xp: 480, hairstyle: 'bun', rotate: '-3deg', offset: -10 },
  { name: 'Malik', activity: 'cook', xp: 440, hairstyle: 'curls', rotate: '2deg', offset: 12 },
  { name: 'Zoé', activity: 'barista', xp: 410, hairstyle: 'bob', rotate: '-1.5deg', offset: -4 },
] as const;

const RING_DIAMETERS = [300, 440, 580, 720];
const MAX_SCALE = 1.35;
/** A short screen shows fewer cards instead of illegibly small ones. */
const MIN_HEIGHT_PER_CARD = 92;

function IllustrationCard({ card }: { card: (typeof CARDS)[number] }): ReactNode {
  const { t } = useTranslation('welcome');
  return (
    <View
      className="min-w-72 flex-row items-center gap-3 rounded-card bg-surface p-3"
      style={{ transform: [{ translateX: card.offset }, { rotate: card.rotate }] }}
    >
      <View className="shrink-0">
        <Portrait hairstyle={card.hairstyle} />
      </View>
      <View className="grow">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="lead">{card.name}</Text>
          <XpBadge xp={card.xp} />
        </View>
        <Text variant="small" color="muted">
          {t(`illustration.${card.activity}`)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full bg-brand" />
          <Text variant="smallStrong" color="brand">
            {t('illustration.available')}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A decorative stack of cards, scaled to fit the space that the rest of the screen leaves. */
export function StackIllustration(): ReactNode {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [content, setContent] = useState<LayoutRectangle>();
  const cardCount = Math.max(1, Math.floor((frame?.height ?? 0) / MIN_HEIGHT_PER_CARD));
  const scale =
    frame && content?.height
      ? Math.min(frame.width / content.width, frame.height / content.height, MAX_SCALE)
      : undefined;

  return (
    <View
      aria-hidden
      className="min-h-36 grow items-center justify-center"
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <View
        className="absolute items-center justify-center gap-3 px-9 py-6 web:w-max"
        style={scale ? { transform: [{ scale }] } : { opacity: 0 }}
        onLayout={(event) => setContent(event.nativeEvent.layout)}
      >
        {RING_DIAMETERS.map((diameter) => (
          <View
            key={diameter}
            className="absolute rounded-full bg-on-hero opacity-[0.035]"
            style={{ width: diameter, height: diameter }}
          />
        ))}
        {CARDS.slice(0, cardCount).map((card) => (
          <IllustrationCard key={card.name} card={card} />
        ))}
      </View>
    </View>
  );
}
