import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_LEVEL_SAMPLE_COUNT, MIN_PEAK_DB } from '../../../domain/testParameters';
import { usePalette } from '../../../theme/usePalette';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Pill } from '../../../ui/Pill';
import { SplitRow } from '../../../ui/SplitRow';
import { useIllustrationScale } from '../../../ui/useIllustrationScale';
import { MS_PER_SECOND } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { getLevelFraction, LEVEL_FLOOR_DB } from '../../results/levelScale';
import { Readout, ReadoutRow } from '../common/Readout';
import { RECORDING_DURATION_MS, SAMPLE_INTERVAL_MS } from './microphoneVerdict';

const BAR_STEP = 6.4;
const BAR_WIDTH = 4;
// A stroke needs a length for its round caps to draw as a dot.
const MIN_BAR_HEIGHT = 0.1;
const CHART_WIDTH = BAR_STEP * MAX_LEVEL_SAMPLE_COUNT;
const CHART_HEIGHT = 140;

function getBarPath(index: number, levelDb: number): string {
  const height = Math.max(MIN_BAR_HEIGHT, getLevelFraction(levelDb) * (CHART_HEIGHT - BAR_WIDTH));
  return `M${((index + 0.5) * BAR_STEP).toFixed(1)} ${((CHART_HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
}

const BASELINE_PATH = Array.from({ length: MAX_LEVEL_SAMPLE_COUNT }, (_, index) =>
  getBarPath(index, LEVEL_FLOOR_DB),
).join('');

const formatLevel = (levelDb: number | undefined) =>
  levelDb === undefined ? '–' : `${formatNumber(Math.floor(levelDb))} dB`;

export type LevelMeterHandle = { setLevels: (levelsDb: number[]) => void };

type Props = { ref: Ref<LevelMeterHandle>; isRecording: boolean; initialLevelsDb: number[] };

/** Receives its samples through `ref`, so that they re-render nothing else. */
export function LevelMeter({ ref, isRecording, initialLevelsDb }: Props) {
  const palette = usePalette();
  const height = CHART_HEIGHT * useIllustrationScale();
  const [levelsDb, setLevels] = useState(initialLevelsDb);
  useImperativeHandle(ref, () => ({ setLevels }), []);

  const peakDb = levelsDb.length > 0 ? Math.max(...levelsDb) : undefined;
  const remainingMs = RECORDING_DURATION_MS - levelsDb.length * SAMPLE_INTERVAL_MS;
  return (
    <Card style={styles.card}>
      <SplitRow>
        {isRecording ? (
          <>
            <Pill label="Recording" tone="danger" icon="ellipse" />
            <AppText variant="strong" isTabular>
              {Math.ceil(remainingMs / MS_PER_SECOND)} s left
            </AppText>
          </>
        ) : (
          <Pill label="Playing" tone="accent" icon="play" />
        )}
      </SplitRow>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path
          d={BASELINE_PATH}
          stroke={palette.border}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Path
          d={levelsDb.map((levelDb, index) => getBarPath(index, levelDb)).join('')}
          stroke={palette.accent.fill}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <ReadoutRow>
        {isRecording && <Readout value={formatLevel(levelsDb.at(-1))} label="Level now" />}
        <Readout
          value={formatLevel(peakDb)}
          label="Loudest"
          tone={peakDb !== undefined && peakDb >= MIN_PEAK_DB ? 'success' : undefined}
        />
      </ReadoutRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch' } });
