import { useNavigation } from '@react-navigation/native';

import { AboutSection } from '../features/settings/AboutSection';
import { ProStatusCard } from '../features/settings/ProStatusCard';
import { PurchaseSection } from '../features/settings/PurchaseSection';
import { ReportSection } from '../features/settings/ReportSection';
import type { StackNavigation } from '../navigation/types';
import { Page } from '../ui/Page';

export function SettingsScreen() {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Page isAboveTabBar>
      <ProStatusCard onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })} />
      <PurchaseSection />
      <ReportSection />
      <AboutSection onOpenTopic={(topic) => navigation.navigate('Information', { topic })} />
    </Page>
  );
}
