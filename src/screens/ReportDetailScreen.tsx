import { ActivityIndicator } from 'react-native';

import { ReportView } from '../features/reportDetail/ReportView';
import { useReport } from '../features/reports/useReport';
import type { StackScreenProps } from '../navigation/types';
import { usePalette } from '../theme/usePalette';
import { Button } from '../ui/Button';
import { Halo } from '../ui/Halo';
import { Headline } from '../ui/Headline';
import { Page } from '../ui/Page';

type Props = StackScreenProps<'ReportDetail'>;

export function ReportDetailScreen({ navigation, route }: Props) {
  const palette = usePalette();
  const state = useReport(route.params.reportId);

  switch (state.status) {
    case 'ready':
      return <ReportView key={state.report.id} report={state.report} />;
    case 'loading':
      return (
        <Page isCentered>
          <ActivityIndicator aria-label="Opening the report" color={palette.textMuted} />
        </Page>
      );
    case 'missing':
      return (
        <Page
          isCentered
          footer={
            <Button
              label="See all reports"
              onPress={() => navigation.popTo('Tabs', { screen: 'Reports' })}
            />
          }
        >
          <Halo icon="document-outline" tone="neutral" />
          <Headline
            title="Report not available"
            body="It was deleted, or its file can’t be read."
          />
        </Page>
      );
  }
}
