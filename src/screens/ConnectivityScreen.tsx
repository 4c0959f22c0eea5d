import { Page } from '../ui/Page';

export function ConnectivityScreen() {
  return <Page>{null}</Page>;
}
