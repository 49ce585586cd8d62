import {createApp} from '../../src/stores/scope';
import {toastsOf} from '../../src/stores/toastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Undo is offered for five seconds', () => {
  const app = createApp({});
  const action = {label: 'Undo', run: jest.fn()};
  toastsOf(app).show({message: '3 of 3 updated', action});

  jest.advanceTimersByTime(4_999);
  expect(toastsOf(app).toasts).toMatchObject([{action}]);
  jest.advanceTimersByTime(1);
  expect(toastsOf(app).toasts).toEqual([]);
});
