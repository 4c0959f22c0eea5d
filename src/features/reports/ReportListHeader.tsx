import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { StackNavigation } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadableCount, selectUnsavedReports } from '../../store/reports/reportSelectors';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatCount } from '../../utils/text';

const PROBLEM_ROWS = {
  write_failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    text: 'Could not save. Open to retry.',
  },
  limit_reached: {
    icon: 'file-tray-full-outline',
    tone: 'warning',
    text: 'Delete a report or upgrade to keep it.',
  },
} as const;

/** Unreadable files and unsaved reports. Renders nothing when there are none. */
export function ReportListHeader() {
  const navigation = useNavigation<StackNavigation>();
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const unsavedReports = useAppSelector(selectUnsavedReports);
  if (unreadableCount === 0 && unsavedReports.length === 0) return null;

  return (
    <View style={styles.header}>
      {unreadableCount > 0 && (
        <Notice
          icon="warning-outline"
          tone="warning"
          title={`${formatCount(unreadableCount, 'report')} could not be opened`}
          body="Damaged, or saved by a newer version of Onceover. Nothing has been deleted."
        />
      )}
      {unsavedReports.length > 0 && (
        <>
          <SectionLabel>Not saved</SectionLabel>
          <RowGroup>
            {unsavedReports.map(({ report, problem }) => {
              const { icon, tone, text } = PROBLEM_ROWS[problem];
              return (
                <ItemRow
                  key={report.id}
                  title={report.title}
                  subtitle={text}
                  leading={<IconTile icon={icon} tone={tone} />}
                  onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
