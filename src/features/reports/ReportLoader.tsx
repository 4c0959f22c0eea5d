import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Report } from '../../domain/report';
import type { StackNavigation } from '../../navigation/types';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Page } from '../../ui/Page';
import { Spinner } from '../../ui/Spinner';
import { useReport } from './useReport';

type Props = {
  reportId: string;
  children: (report: Report) => ReactNode;
  /** Replaces the default page for a deleted or unreadable report. */
  missingView?: ReactNode;
};

/** Fills the screen until the report has loaded, or when it cannot be. */
export function ReportLoader({ reportId, children, missingView }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const state = useReport(reportId);

  switch (state.status) {
    case 'ready':
      return children(state.report);
    case 'loading':
      return (
        <Page isCentered>
          <Spinner label="Opening the report" />
        </Page>
      );
    case 'missing':
      return (
        missingView ?? (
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
        )
      );
  }
}
