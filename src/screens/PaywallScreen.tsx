import { Page } from '../ui/Page';

export function PaywallScreen() {
  return <Page>{null}</Page>;
}
