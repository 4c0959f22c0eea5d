import { View } from 'react-native';

import type { Report } from '../../domain/report';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { IconTile } from '../../ui/IconTile';
import { ItemRow } from '../../ui/ItemRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { ChecklistRow } from './ChecklistRow';
import { CHECKLIST_TITLE, describeChecklist, formatChecklistCounts } from './checklistWording';

type Props = { report: Report };

/** The row of Report Detail that opens the checklist. */
export function ChecklistLink({ report }: Props) {
  const openScreen = useOpenScreen();
  return (
    <RowGroup>
      <ItemRow
        title={CHECKLIST_TITLE}
        subtitle={
          report.checklist ? formatChecklistCounts(report) : 'Locks, battery, buttons and more'
        }
        leading={<IconTile icon="clipboard-outline" />}
        onPress={() => openScreen('Checklist', { reportId: report.id })}
      />
    </RowGroup>
  );
}

/** The answers in Report Detail, problems first. Renders nothing for an untouched checklist. */
export function ChecklistSection({ report }: Props) {
  if (!report.checklist) return null;
  const filled = describeChecklist(report).filter(({ source }) => source !== null);
  const problems = filled.filter(({ answer }) => answer?.status === 'problem');
  const others = filled.filter((description) => !problems.includes(description));
  return (
    <>
      <SectionLabel>Checklist answers</SectionLabel>
      <RowGroup>
        {[...problems, ...others].map((description) => (
          <View key={description.item.id} accessible>
            <ChecklistRow description={description} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}
