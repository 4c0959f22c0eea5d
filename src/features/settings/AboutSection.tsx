import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { RowGroup } from '../../ui/RowGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { ActionRow } from './ActionRow';
import type { InformationTopic } from './informationPages';

const LINKS: { topic: InformationTopic; label: string; icon: IconName }[] = [
  { topic: 'about', label: 'About', icon: 'information-circle-outline' },
  { topic: 'terms', label: 'Terms', icon: 'reader-outline' },
  { topic: 'privacy', label: 'Privacy', icon: 'lock-closed-outline' },
];

type Props = { onOpenTopic: (topic: InformationTopic) => void };

export function AboutSection({ onOpenTopic }: Props) {
  const { system } = useServices();
  return (
    <>
      <SectionLabel>Onceover</SectionLabel>
      <RowGroup>
        {LINKS.map(({ topic, label, icon }) => (
          <ActionRow
            key={topic}
            icon={icon}
            label={label}
            trailingIcon="chevron-forward"
            onPress={() => onOpenTopic(topic)}
          />
        ))}
      </RowGroup>
      <View style={styles.footnote}>
        <AppText variant="caption" tone="neutral" isCentered>
          Onceover makes no repair claims and sends no data off this phone.
        </AppText>
        <AppText variant="caption" tone="neutral" isCentered>
          Version {system.appVersion}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xs },
});
