import { StyleSheet, View } from 'react-native';

import type { ExportFormat } from '../../domain/settings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { selectExportFormat } from '../../store/settings/settingsSlice';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { isShareInProgress, type ShareState } from './useShareReport';

const SHARE_LABELS: Record<ExportFormat, string> = { pdf: 'Share PDF', text: 'Share text' };

const ERROR_MESSAGES: Partial<Record<ShareState['status'], { title: string; body: string }>> = {
  file_failed: {
    title: 'Could not create the file',
    body: 'Free up some storage, then try again.',
  },
  share_failed: { title: 'Could not share', body: 'Sharing did not open. Try again.' },
};

type Props = { shareState: ShareState; onShare: (format: ExportFormat) => void };

/** Both formats are buttons, not choices in a Sheet, which iOS could not close and share from at once. */
export function ShareBar({ shareState, onShare }: Props) {
  const defaultFormat = useAppSelector(selectExportFormat);
  const errorMessage = ERROR_MESSAGES[shareState.status];
  useAnnouncement(errorMessage?.title ?? null);

  function getButtonProps(format: ExportFormat) {
    const isPreparing = shareState.status === 'preparing' && shareState.format === format;
    return {
      label: isPreparing ? 'Preparing…' : SHARE_LABELS[format],
      isBusy: isPreparing,
      isDisabled: isShareInProgress(shareState) && !isPreparing,
      onPress: () => onShare(format),
    };
  }

  return (
    <>
      {errorMessage && <Notice icon="alert-circle" tone="danger" {...errorMessage} />}
      <View style={styles.buttons}>
        <Button icon="share-outline" style={styles.primary} {...getButtonProps(defaultFormat)} />
        <Button
          variant="secondary"
          style={styles.secondary}
          {...getButtonProps(defaultFormat === 'pdf' ? 'text' : 'pdf')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 4 },
  secondary: { flexGrow: 1 },
});
