import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistAnswer } from '../../domain/checklist';
import type { Report } from '../../domain/report';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Halo } from '../../ui/Halo';
import { Headline } from '../../ui/Headline';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/RowGroup';
import { useIllustrationScale } from '../../ui/useIllustrationScale';
import { ValueRow } from '../../ui/ValueRow';
import { AnswerBar } from './AnswerBar';
import { CapacitySheet } from './CapacitySheet';
import type { Lookup } from './lookups';

const HALO_DIAMETER = 120;

function GuidanceRow({ label, text }: { label: string; text: string }) {
  return (
    <View accessible style={styles.guidance}>
      <AppText variant="label" tone="neutral">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

type Props = {
  report: Report;
  lookup: Lookup;
  onAnswer: (answer: ChecklistAnswer | null) => void;
};

export function LookupStep({ report, lookup, onAnswer }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const [isEditingCapacity, setIsEditingCapacity] = useState(false);
  const isAccountLock = lookup.id === 'accountLock';
  const hasRoomForHalo = useIllustrationScale() === 1 && !isAccountLock;
  const percent = report.checklist?.batteryCapacityPercent;
  useAnnouncement(lookup.title);

  return (
    <>
      <Page footer={<AnswerBar onAnswer={onAnswer} />}>
        {hasRoomForHalo && <Halo icon={lookup.icon} maxDiameter={HALO_DIAMETER} />}
        <Headline title={lookup.title} body={lookup.purpose} />
        {isAccountLock && (
          <Notice
            icon="warning-outline"
            tone="warning"
            title="Share the report first"
            body="Erasing the phone proves this one, but it also erases Onceover and every report."
          >
            <Button
              variant="secondary"
              label="Go to the report"
              onPress={() => navigation.popTo('ReportDetail', { reportId: report.id })}
            />
          </Notice>
        )}
        <RowGroup>
          <GuidanceRow label="Where to look" text={lookup.location} />
          <GuidanceRow label="A good answer" text={lookup.goodAnswer} />
          {lookup.id === 'batteryCapacity' && (
            <ValueRow
              label="Maximum capacity"
              value={percent === undefined ? '' : `${percent}%`}
              action={{
                label: percent === undefined ? 'Add' : 'Edit',
                accessibilityLabel: 'Enter maximum capacity',
                onPress: () => setIsEditingCapacity(true),
              }}
            />
          )}
        </RowGroup>
      </Page>
      {isEditingCapacity && (
        <CapacitySheet report={report} onClose={() => setIsEditingCapacity(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ guidance: { gap: spacing.xs, paddingVertical: spacing.md } });
