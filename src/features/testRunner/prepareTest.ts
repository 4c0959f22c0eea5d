import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import type { LifecycleService } from '../../services/lifecycleService';
import type { Services } from '../../services/services';
import { rejectOnAbort } from '../../utils/abort';
import { HARDWARE_TESTS } from '../hardwareTests/registry';

type Readiness = 'ready' | 'blocked' | 'unsupported' | 'permission_denied';

function waitUntilActive(lifecycle: LifecycleService, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.getState() === 'active' || signal.aborted) {
      resolve();
      return;
    }
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'active') resolve();
    });
    signal.addEventListener('abort', unsubscribe);
  });
}

/** Checks the hardware, then asks for permissions, so that no prompt is shown in vain. */
export async function prepareTest(
  testId: TestId,
  services: Services,
  signal: AbortSignal,
): Promise<Readiness> {
  const { requirement, getRouteWarning } = HARDWARE_TESTS[testId];
  if (requirement && !(await rejectOnAbort(requirement.isMet(services), signal)))
    return 'unsupported';

  for (const permission of TEST_DEFINITIONS[testId].permissions) {
    const isGranted = await rejectOnAbort(services.permissions.request(permission), signal);
    if (!isGranted) return 'permission_denied';
  }

  if (getRouteWarning) {
    const route = await rejectOnAbort(services.audio.getRoute(), signal);
    if (getRouteWarning(route)?.isBlocking) return 'blocked';
  }
  // Last, so that no live action starts in the background. A permission dialog's answer, too, can
  // arrive before the app is active again.
  await rejectOnAbort(waitUntilActive(services.lifecycle, signal), signal);
  return 'ready';
}
