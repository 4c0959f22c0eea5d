import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_REPORT_LIMIT } from '../../domain/quota';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StackNavigation } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { deleteReportImmediately } from '../../store/reports/deleteThunks';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import { ReplaceReportSheet } from './ReplaceReportSheet';

const TITLE = 'This report is not saved yet';
const BODY = `The free version keeps ${FREE_REPORT_LIMIT} reports. Delete one to make room, or upgrade to keep them all.`;

type Props = { reportId: string };

export function ReportLimitNotice({ reportId }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const [openSheet, setOpenSheet] = useState<'replace' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useAnnouncement(`${TITLE}. ${BODY}`);

  function handleReplace(deletedReportId: string) {
    closeSheet();
    void dispatch(deleteReportImmediately(deletedReportId, reportId));
  }

  function handleDiscard() {
    closeSheet();
    if (navigation.isFocused()) navigation.goBack();
    void dispatch(deleteReportImmediately(reportId));
  }

  return (
    <>
      <Notice icon="file-tray-full-outline" tone="warning" title={TITLE} body={BODY}>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label="Delete a report"
            onPress={() => setOpenSheet('replace')}
            style={styles.action}
          />
          <Button
            label="Upgrade"
            onPress={() => navigation.navigate('Paywall', { reason: 'report_limit' })}
            style={styles.action}
          />
        </View>
        <View style={styles.discard}>
          <TextButton
            tone="neutral"
            label="Discard this report"
            onPress={() => setOpenSheet('discard')}
          />
        </View>
      </Notice>
      {openSheet === 'replace' && (
        <ReplaceReportSheet onConfirm={handleReplace} onClose={closeSheet} />
      )}
      {openSheet === 'discard' && (
        <ConfirmationSheet
          title="Discard this report?"
          body="Its results will be lost. Your saved reports stay as they are."
          confirmLabel="Discard"
          onConfirm={handleDiscard}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  discard: { marginVertical: -spacing.sm },
});
