import { Page } from '../ui/Page';

export function SettingsScreen() {
  return <Page>{null}</Page>;
}
