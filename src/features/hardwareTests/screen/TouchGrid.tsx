import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { darkPalette } from '../../../theme/tokens';
import type { LiveActionProps } from '../hardwareTest';
import { CannotFinishButton } from './CannotFinishButton';
import { GridCell } from './GridCell';
import { GridCounter } from './GridCounter';
import { CELL_INDEXES, getCellIndexAt, type GridSize } from './gridGeometry';
import { createGridStore } from './gridStore';
import { getGridMeasurements, getGridVerdict } from './screenVerdict';

type Props = Pick<LiveActionProps, 'progress' | 'onVerdict' | 'onError' | 'onSkip' | 'onPause'>;

export function TouchGrid({ progress, onVerdict, onError, onSkip, onPause }: Props) {
  const { system } = useServices();
  const [grid] = useState(() =>
    createGridStore(progress.getMeasurements().evidence?.untouchedCellIndexes ?? CELL_INDEXES),
  );
  const sizeRef = useRef<GridSize>(null);

  // Only a sample inside a cell fills it: interpolating between samples would bridge a dead band.
  // The grid covers the whole window, so page coordinates are grid coordinates.
  function handleTouches({ nativeEvent }: GestureResponderEvent) {
    const size = sizeRef.current;
    if (!size) return;
    // `touches` holds every finger that is down, and `changedTouches` also one that just lifted.
    for (const { pageX, pageY } of [...nativeEvent.touches, ...nativeEvent.changedTouches]) {
      if (!grid.touchCell(getCellIndexAt(pageX, pageY, size))) continue;
      const untouchedCellIndexes = grid.getUntouchedCellIndexes();
      progress.setMeasurements(getGridMeasurements(untouchedCellIndexes));
      if (untouchedCellIndexes.length === 0) onVerdict(getGridVerdict(untouchedCellIndexes));
    }
  }

  async function reportIncompleteGrid() {
    // A screen reader takes the touches, so untouched cells say nothing about the screen.
    if (await system.isScreenReaderEnabled()) onSkip();
    else onVerdict(getGridVerdict(grid.getUntouchedCellIndexes()));
  }

  return (
    <View style={styles.screen}>
      <View
        accessible
        role="button"
        aria-label="Touch grid"
        accessibilityHint="A screen reader takes these touches. Activate to pause or skip the test."
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPause}
        onAccessibilityTap={onPause}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => {
          sizeRef.current = nativeEvent.layout;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={handleTouches}
        onResponderMove={handleTouches}
        onResponderEnd={handleTouches}
      >
        {CELL_INDEXES.map((cellIndex) => (
          <GridCell key={cellIndex} grid={grid} cellIndex={cellIndex} />
        ))}
      </View>
      <GridCounter grid={grid} />
      <CannotFinishButton grid={grid} onPress={() => void reportIncompleteGrid().catch(onError)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkPalette.background },
});
