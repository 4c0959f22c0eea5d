import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../domain/report';
import { useAppSelector } from '../../store/hooks';
import { selectHasWriteFailed } from '../../store/reports/reportSelectors';
import { Page } from '../../ui/Page';
import { ShareBar } from '../export/ShareBar';
import { isShareInProgress, useShareReport } from '../export/useShareReport';
import { SaveProblemNotice } from '../reports/SaveProblemNotice';

type Props = { report: Report; children: ReactNode };

/** Holds the share state, so that sharing does not render `children` again. */
export function ReportPage({ report, children }: Props) {
  const { shareState, shareReport } = useShareReport(report);
  const hasWriteFailed = useAppSelector((state) => selectHasWriteFailed(state, report.id));
  return (
    <View style={[styles.page, isShareInProgress(shareState) && styles.inert]}>
      <Page
        // Remounting scrolls to the notice, which an edit further down would leave out of view.
        key={String(hasWriteFailed)}
        footer={<ShareBar shareState={shareState} onShare={(format) => void shareReport(format)} />}
      >
        <SaveProblemNotice reportId={report.id} />
        {children}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // iOS cannot present the share sheet while a Sheet is opening.
  inert: { pointerEvents: 'none' },
});
