import { StyleSheet, View } from 'react-native';

import type { TestId } from '../../domain/testDefinitions';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SplitRow } from '../../ui/SplitRow';
import { formatDate } from '../../utils/dates';
import { MAIN_METRICS, readMainMetric, type MetricReading } from '../results/mainMetric';
import { STATUS_PILLS } from '../results/resultAppearance';
import type { HistoryEntry } from './useTestHistory';

const MAX_COLUMN_COUNT = 8;
const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 20;
const MARKER_SIZE = 26;
// Keeps each date under its end of the timeline on a narrow phone.
const MAX_DATE_SCALE = 1.4;

type Point = Pick<HistoryEntry, 'summary' | 'status'> & { reading: MetricReading | null };

function formatPoint({ summary, status, reading }: Point): string {
  return `${formatDate(summary)}: ${status}${reading ? `, ${reading.fullText}` : ''}`;
}

function Column({ point: { status, reading }, hasBar }: { point: Point; hasBar: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const { tone, icon } = STATUS_PILLS[status];
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, (reading?.fraction ?? 0) * MAX_BAR_HEIGHT),
    backgroundColor: reading ? palette[tone].fill : palette.border,
  };
  return (
    <View style={styles.column}>
      {hasBar && (
        <View style={styles.barArea}>
          {/* The columns cannot widen; the rows below repeat each value in scalable text. */}
          <AppText variant="badge" isTabular allowFontScaling={false}>
            {reading?.numberText}
          </AppText>
          <View style={[styles.bar, barStyle]} />
        </View>
      )}
      <View style={[styles.marker, { borderColor: palette[tone].fill }]}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
    </View>
  );
}

type Props = {
  testId: TestId;
  /** Newest first. */
  entries: HistoryEntry[];
};

/** A timeline of the latest results, with a bar over each when the test has a main metric. */
export function HistoryChart({ testId, entries }: Props) {
  const styles = useStyles();
  const metric = MAIN_METRICS[testId];
  const title = metric?.label ?? 'Latest results';
  const points = entries
    .slice(0, MAX_COLUMN_COUNT)
    .reverse()
    .map(({ result, ...entry }) => ({ ...entry, reading: result ? readMainMetric(result) : null }));
  const endPoints = points.filter((_point, index) => index === 0 || index === points.length - 1);
  const halfColumnWidth = `${50 / points.length}%` as const;

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...points.map(formatPoint)].join('. ')}
      style={styles.chart}
    >
      <AppText variant="caption" tone="neutral">
        {title}
      </AppText>
      <View style={styles.columns}>
        <View style={[styles.timeline, { left: halfColumnWidth, right: halfColumnWidth }]} />
        {points.map((point) => (
          <Column key={point.summary.id} point={point} hasBar={metric !== undefined} />
        ))}
      </View>
      <SplitRow style={points.length === 1 && styles.singleDate}>
        {endPoints.map(({ summary }) => (
          <AppText
            key={summary.id}
            variant="caption"
            tone="neutral"
            maxFontSizeMultiplier={MAX_DATE_SCALE}
          >
            {formatDate(summary)}
          </AppText>
        ))}
      </SplitRow>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    chart: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', gap: spacing.sm },
    barArea: {
      height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
    },
    bar: { width: 22, borderRadius: spacing.xs },
    timeline: {
      position: 'absolute',
      bottom: MARKER_SIZE / 2 - 1,
      height: 2,
      backgroundColor: palette.border,
    },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      backgroundColor: palette.surface,
    },
    singleDate: { justifyContent: 'center' },
  }),
);
