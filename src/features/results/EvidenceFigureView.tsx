import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';
import { getLayerColor, type EvidenceFigure } from './evidenceFigures';

type Props = { figure: EvidenceFigure };

export function EvidenceFigureView({ figure: { width, height, layers, label } }: Props) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={{ width, maxWidth: '100%' }}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {layers.map((layer) => (
          <Path
            key={layer.tone}
            d={layer.path}
            fill={getLayerColor(layer, palette)}
            stroke={getLayerColor(layer, palette)}
            strokeWidth={layer.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
