import { setAppState } from '../../../test-support/nativeMocks';
import { lifecycleService } from '../lifecycleService';

it('reports each change until unsubscribed', () => {
  const onChange = jest.fn();
  const unsubscribe = lifecycleService.subscribe(onChange);

  setAppState('inactive');
  setAppState('background');
  unsubscribe();
  setAppState('active');

  expect(onChange.mock.calls).toEqual([['inactive'], ['background']]);
});

it('treats the unknown state at launch as active', () => {
  setAppState('unknown');

  expect(lifecycleService.getState()).toBe('active');
});
