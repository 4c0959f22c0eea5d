import { Page } from '../ui/Page';

export function InformationScreen() {
  return <Page>{null}</Page>;
}
