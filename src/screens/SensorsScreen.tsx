import { Page } from '../ui/Page';

export function SensorsScreen() {
  return <Page>{null}</Page>;
}
