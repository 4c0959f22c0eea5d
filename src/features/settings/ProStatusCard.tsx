import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '../../domain/entitlement';
import { selectEntitlement, selectProStatus, selectRunsLeft } from '../../store/access/accessSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { formatDate, toZonedTime } from '../../utils/dates';
import { ProPausedNotice } from '../pro/ProPausedNotice';
import { formatRunsLeft, PLAN_NAMES } from '../pro/proWording';

function describePlan({ plan, expiresAt }: Entitlement): string {
  if (plan === null || plan === 'lifetime' || expiresAt === null) return 'Lifetime · never expires';
  // The store does not say whether the subscription is set to renew.
  return `${PLAN_NAMES[plan]} · paid until ${formatDate(toZonedTime(Date.parse(expiresAt)))}`;
}

type Props = { onUpgrade: () => void };

export function ProStatusCard({ onUpgrade }: Props) {
  const entitlement = useAppSelector(selectEntitlement);
  const status = useAppSelector(selectProStatus);
  const runsLeft = useAppSelector(selectRunsLeft);
  const isPro = status === 'active' && entitlement !== null;
  return (
    <>
      <ProPausedNotice />
      <Card tone={isPro ? 'accent' : undefined}>
        <View accessible style={styles.summary}>
          <IconTile icon={isPro ? 'sparkles' : 'sparkles-outline'} isSolid={isPro} />
          <View style={styles.labels}>
            <AppText variant="heading">{isPro ? 'Onceover Pro' : 'Free version'}</AppText>
            <AppText variant="caption" tone="neutral">
              {isPro ? describePlan(entitlement) : formatRunsLeft(runsLeft)}
            </AppText>
          </View>
        </View>
        {status === 'free' && <Button label="Upgrade to Pro" onPress={onUpgrade} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
