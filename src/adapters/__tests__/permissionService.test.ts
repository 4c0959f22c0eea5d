import { phone } from '../../../test-support/nativeMocks';
import {
  runTimersUntilSettled,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { expoAudio } from '../../../test-support/nativeMocks/audio';
import { MS_PER_HOUR } from '../../utils/dates';
import { permissionService } from '../permissionService';

setUpFakeTimers();

it.each(['camera', 'microphone', 'location'] as const)(
  'resolves with the answer for %s',
  async (permission) => {
    expect(await permissionService.request(permission)).toBe(true);

    phone.permissions[permission] = false;

    expect(await permissionService.request(permission)).toBe(false);
  },
);

it('treats approximate location as denied, because it hides the Wi-Fi name', async () => {
  phone.isLocationPrecise = false;

  expect(await permissionService.request('location')).toBe(false);
});

it('does not time out a prompt', async () => {
  jest
    .spyOn(expoAudio, 'requestRecordingPermissionsAsync')
    .mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve({ granted: true }), MS_PER_HOUR)),
    );

  expect(await runTimersUntilSettled(permissionService.request('microphone'))).toBe(true);
});
