import {act, renderHook} from '@testing-library/react-native';

test('a render between a change of theme and its event doesn’t lose the change', async () => {
  // As in Chromium, the event comes only if nobody has read the new value yet.
  const system = {scheme: 'light', lastRead: 'light', listeners: []};
  jest.spyOn(require('react-native'), 'Appearance', 'get').mockReturnValue({
    getColorScheme: () => (system.lastRead = system.scheme),
    addChangeListener(listener) {
      system.listeners.push(listener);
      return {remove() {}};
    },
  });
  // The theme starts listening as it loads.
  const {useScheme} = require('../../src/theme/useTheme');
  const resting = await renderHook(() => useScheme());
  const busy = await renderHook(() => useScheme());

  system.scheme = 'dark';
  await busy.rerender();
  await act(() => {
    if (system.lastRead !== system.scheme) {
      system.listeners.forEach(listener => listener({colorScheme: 'dark'}));
    }
  });

  expect([resting.result.current, busy.result.current]).toEqual([
    'dark',
    'dark',
  ]);
});
