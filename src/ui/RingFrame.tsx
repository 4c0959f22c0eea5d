import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { fonts } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { RING_CENTER, RING_VIEW_BOX } from '../utils/ringGeometry';

type Props = {
  size: number;
  value: string;
  caption?: string;
  accessibilityLabel: string;
  /** SVG arcs in the coordinates of `ringGeometry`. */
  children: ReactNode;
};

/** Draws its text in SVG, so that a large text size cannot push it out of the ring. */
export function RingFrame({ size, value, caption, accessibilityLabel, children }: Props) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <Svg width={size} height={size} viewBox={RING_VIEW_BOX}>
        {children}
        <Text
          transform={`translate(${RING_CENTER} ${caption ? 50 : 58})`}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={22}
          fill={palette.text}
        >
          {value}
        </Text>
        {caption && (
          <Text
            transform={`translate(${RING_CENTER} 68)`}
            textAnchor="middle"
            fontFamily={fonts.regular}
            fontSize={12}
            fill={palette.textMuted}
          >
            {caption}
          </Text>
        )}
      </Svg>
    </View>
  );
}
