import type { ConnectivityState } from '../../domain/connectivityState';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../../ui/Icon';
import { capitalize } from '../../utils/text';

type ConnectionSummary = {
  title: string;
  body: string;
  /** One line, for the Dashboard. */
  shortText: string;
  tone: Tone;
  icon: IconName;
};

// Without Wi-Fi or cellular, only `internetReachable` tells Ethernet or tethering from no link.
function describeOtherConnection(internetReachable: boolean | null): ConnectionSummary {
  if (internetReachable === null) {
    return {
      title: 'Connection unknown',
      body: 'Not on Wi-Fi or cellular. Internet not checked.',
      shortText: 'Not on Wi-Fi or cellular',
      tone: 'neutral',
      icon: 'help-circle-outline',
    };
  }
  if (internetReachable) {
    return {
      title: 'Connected',
      body: 'Over another link, such as a cable. Internet reachable.',
      shortText: 'Connected',
      tone: 'success',
      icon: 'globe-outline',
    };
  }
  return {
    title: 'Offline',
    body: 'No internet. Every test still works.',
    shortText: 'Offline',
    tone: 'warning',
    icon: 'cloud-offline-outline',
  };
}

export function describeConnection(state: ConnectivityState): ConnectionSummary {
  const { wifiConnected, cellularConnected, internetReachable } = state;
  if (!wifiConnected && !cellularConnected) return describeOtherConnection(internetReachable);

  const linkName = wifiConnected ? 'Wi-Fi' : 'cellular';
  const shortText = `${capitalize(linkName)} connected`;
  if (internetReachable === false) {
    return {
      title: 'No internet',
      body: `On ${linkName}, but it can’t reach the internet.`,
      shortText: `${shortText}, no internet`,
      tone: 'warning',
      icon: 'alert-circle-outline',
    };
  }
  return {
    title: 'Connected',
    body: `Over ${linkName}. Internet ${internetReachable ? 'reachable' : 'not checked'}.`,
    shortText,
    tone: 'success',
    icon: 'globe-outline',
  };
}
