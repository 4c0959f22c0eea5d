import { useState } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '../../domain/settings';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAllReports } from '../../store/reports/deleteThunks';
import { selectSummaries } from '../../store/reports/reportSelectors';
import { selectExportFormat } from '../../store/settings/settingsSlice';
import { saveSettings } from '../../store/settings/settingsThunks';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { formatCount } from '../../utils/text';
import { ActionRow } from './ActionRow';
import { FailureNotice } from './FailureNotice';
import { FormatPicker } from './FormatPicker';
import { useFailureState } from './useFailureState';

export function ReportSection() {
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const exportFormat = useAppSelector(selectExportFormat);
  const reportCount = useAppSelector((state) => selectSummaries(state)?.length ?? null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasSaveFailed, trackSave] = useFailureState();
  const [hasDeletionFailed, trackDeletion] = useFailureState();

  function handleFormatSelect(format: ExportFormat) {
    trackSave(dispatch(saveSettings({ exportFormat: format })));
  }

  function handleDeleteConfirm() {
    setIsConfirming(false);
    trackDeletion(dispatch(deleteAllReports()).then(() => system.announce('All reports deleted')));
  }

  return (
    <>
      <SectionLabel>Your reports</SectionLabel>
      {hasSaveFailed && (
        <FailureNotice
          title="Could not save"
          body="Your choice lasts only until the app closes. Free some storage, then try again."
          onRetry={() => handleFormatSelect(exportFormat)}
        />
      )}
      {hasDeletionFailed && (
        <FailureNotice
          title="Could not delete everything"
          body="Some reports or shared files are still on this phone."
          onRetry={() => setIsConfirming(true)}
        />
      )}
      <RowGroup>
        <View>
          <ItemRow
            leading={<IconTile icon="document-text-outline" />}
            title="Report format"
            subtitle="Used when you share a report"
          />
          <FormatPicker selectedFormat={exportFormat} onSelect={handleFormatSelect} />
        </View>
        {/* Enabled with no saved report too: unsaved and unreadable ones may remain. */}
        <ActionRow
          icon="trash-outline"
          tone="danger"
          label="Delete all reports"
          caption={reportCount === null ? undefined : formatCount(reportCount, 'saved report')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmationSheet
          title="Delete all reports?"
          body="Every report on this phone will be deleted. This cannot be undone. Your purchases and settings stay."
          confirmLabel="Delete all"
          onConfirm={handleDeleteConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
