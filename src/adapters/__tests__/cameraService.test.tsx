import { act, render } from '@testing-library/react-native';

import { phone } from '../../../test-support/nativeMocks';
import {
  describeOnAndroid,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { CAMERA_START_MS } from '../../../test-support/nativeMocks/camera';
import { cameraService } from '../cameraService';

setUpFakeTimers();

async function renderFrontPreview() {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(<cameraService.Preview facing="front" isTorchOn {...handlers} />);
  await act(() => jest.advanceTimersByTimeAsync(CAMERA_START_MS));
  return handlers;
}

it.each(['hasBackCamera', 'hasFrontCamera', 'hasTorch'] as const)(
  'reports %s as false when only that part is missing',
  async (capability) => {
    phone.cameras[capability] = false;

    expect(await cameraService.getCapabilities()).toEqual({
      hasBackCamera: true,
      hasFrontCamera: true,
      hasTorch: true,
      [capability]: false,
    });
  },
);

it('passes facing and torch state to the camera and reports when it is ready', async () => {
  const { onReady } = await renderFrontPreview();

  expect(phone.cameraProps).toMatchObject({ facing: 'front', enableTorch: true });
  expect(onReady).toHaveBeenCalledTimes(1);
});

describeOnAndroid('on Android', () => {
  it('reports a mount failure as an Error', async () => {
    phone.cameras.hasFrontCamera = false;

    const { onError } = await renderFrontPreview();

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });
});
