import type { PermissionService } from '../../src/services/permissionService';
import type { SystemService } from '../../src/services/systemService';
import type { FakePhone, PhoneState } from './fakePhone';

const PERMISSION_DIALOG_DURATION_MS = 200;

export function createFakeSystem(phone: FakePhone): SystemService {
  function openPage(page: PhoneState['openedSystemPages'][number]) {
    phone.update({ openedSystemPages: [...phone.get().openedSystemPages, page] });
    return Promise.resolve();
  }
  return {
    platform: phone.get().platform,
    appVersion: '1.0.0',
    createUuid: () => crypto.randomUUID(),
    openAppSettings: () => openPage('app'),
    openSubscriptionSettings: () => openPage('subscriptions'),
    isScreenReaderEnabled: () => Promise.resolve(phone.get().isScreenReaderEnabled),
    announce: (message) => phone.update({ announcements: [...phone.get().announcements, message] }),
  };
}

export function createFakePermissions(phone: FakePhone): PermissionService {
  return {
    request: async (permission) => {
      const { platform, requestedPermissions } = phone.get();
      phone.update({ lifecycleState: platform === 'android' ? 'background' : 'inactive' });
      await new Promise((resolve) => setTimeout(resolve, PERMISSION_DIALOG_DURATION_MS));
      phone.update({ requestedPermissions: [...requestedPermissions, permission] });
      // The answer arrives before the app is active again.
      setTimeout(() => phone.update({ lifecycleState: 'active' }), 0);
      return phone.get()[`${permission}Permission`] === 'granted';
    },
  };
}
