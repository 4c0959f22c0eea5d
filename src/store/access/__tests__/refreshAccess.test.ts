import { prepareScenario } from '../../../../dev/prepareScenario';
import { MS_PER_HOUR } from '../../../utils/dates';
import { createStore } from '../../createStore';
import { loadAccess, refreshAccess } from '../accessThunks';

it('notifies no subscriber while neither the day nor the Pro status changes', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 32) });
  const { phone, services } = await prepareScenario('ios', { plan: 'monthly' });
  const store = createStore(services);
  await store.dispatch(loadAccess());
  const listener = jest.fn();
  store.subscribe(listener);

  phone.update({ clockOffsetMs: MS_PER_HOUR });
  store.dispatch(refreshAccess());

  expect(listener).not.toHaveBeenCalled();
});
