import { useLayoutEffect } from 'react';

import { InformationCard } from '../features/settings/InformationCard';
import { getInformationPage } from '../features/settings/informationPages';
import type { StackScreenProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { Page } from '../ui/Page';

export function InformationScreen({ navigation, route }: StackScreenProps<'Information'>) {
  const { system } = useServices();
  const { title, sections } = getInformationPage(route.params.topic, system.platform);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Page>
      {sections.map((section) => (
        <InformationCard key={section.heading} {...section} />
      ))}
    </Page>
  );
}
