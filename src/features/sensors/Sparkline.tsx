import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';
import type { Sample } from './sampleHistory';
import { getSparklinePath, SPARKLINE_HEIGHT, SPARKLINE_STROKE_WIDTH } from './sparklineGeometry';

type Props = {
  /** Values from -1 to 1. */
  samples: Sample<number>[];
  /** For a two-state sensor: draws steps, with the baseline at -1 instead of 0. */
  isStepped?: boolean;
};

/** Decorative: the enclosing readout carries the text equivalent. */
export function Sparkline({ samples, isStepped = false }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const baselineY = isStepped ? SPARKLINE_HEIGHT - SPARKLINE_STROKE_WIDTH : SPARKLINE_HEIGHT / 2;
  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={SPARKLINE_HEIGHT} style={styles.canvas}>
        <Path d={`M0 ${baselineY}H${width}`} stroke={palette.border} />
        <Path
          d={getSparklinePath(samples, width, isStepped)}
          stroke={palette.accent.fill}
          strokeWidth={SPARKLINE_STROKE_WIDTH}
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, height: SPARKLINE_HEIGHT },
  // Out of flow, so that its measured width cannot stop the chart from shrinking.
  canvas: { position: 'absolute' },
});
