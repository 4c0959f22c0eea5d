import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice, type NoticeProps } from '../../ui/Notice';
import type { BillingStatus } from './useBillingAction';

const NOTICES: Partial<Record<BillingStatus, NoticeProps>> = {
  unavailable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Store unavailable, try again when online',
  },
  not_found: {
    icon: 'search-outline',
    title: 'No purchases found',
    body: 'Check that this phone uses the store account that bought Pro.',
  },
  unconfirmed: {
    icon: 'alert-circle-outline',
    tone: 'warning',
    title: 'Your purchase could not be confirmed',
    body: 'Check this phone’s date, then tap Restore purchases.',
  },
  // Only a restore from Settings shows this: the Paywall has its own confirmation.
  unlocked: { icon: 'checkmark-circle', tone: 'success', title: 'Purchases restored' },
};

type Props = { status: BillingStatus };

export function BillingNotice({ status }: Props) {
  const notice = NOTICES[status];
  useAnnouncement(notice?.title ?? null);
  return notice ? <Notice {...notice} /> : null;
}
