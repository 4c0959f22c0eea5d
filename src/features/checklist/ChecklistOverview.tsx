import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import type { Report } from '../../domain/report';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentBar } from '../../ui/SegmentBar';
import { SaveProblemNotice } from '../reports/SaveProblemNotice';
import { ChecklistRow } from './ChecklistRow';
import {
  describeChecklist,
  formatChecklistCounts,
  getItemTone,
  type ItemDescription,
} from './checklistWording';

const SECTIONS = [
  { kind: 'live', label: 'Live checks' },
  { kind: 'lookup', label: 'Check for yourself' },
] as const;

type Props = { report: Report };

export function ChecklistOverview({ report }: Props) {
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const descriptions = describeChecklist(report);
  const answeredCount = descriptions.filter(({ answer }) => answer).length;
  const firstUnanswered = descriptions.find(({ answer }) => !answer);

  function openItem({ item }: ItemDescription) {
    openScreen('ChecklistItem', { reportId: report.id, itemId: item.id });
  }

  function handleDone() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page
      footer={
        firstUnanswered ? (
          <Button
            label={answeredCount === 0 ? 'Start' : 'Continue'}
            onPress={() => openItem(firstUnanswered)}
          />
        ) : (
          <Button label="Done" onPress={handleDone} />
        )
      }
    >
      <SaveProblemNotice reportId={report.id} />
      <Card>
        <AppText role="heading" variant="heading">
          {answeredCount} of {descriptions.length} checked
        </AppText>
        <SegmentBar tones={descriptions.map(getItemTone)} />
        <AppText variant="caption" tone="neutral">
          {answeredCount === 0
            ? 'What to check before money changes hands. Each answer is saved with this report as you go.'
            : formatChecklistCounts(report)}
        </AppText>
      </Card>
      {SECTIONS.map(({ kind, label }) => (
        <Fragment key={kind}>
          <SectionLabel>{label}</SectionLabel>
          <RowGroup>
            {descriptions
              .filter(({ item }) => item.kind === kind)
              .map((description) => (
                <ChecklistRow
                  key={description.item.id}
                  description={description}
                  onPress={() => openItem(description)}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </Page>
  );
}
