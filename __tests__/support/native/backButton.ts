import {act} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

/** Makes the platform Android until `restore`. The newest listener hears a press first. */
export function androidBackButton() {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set();
  const listening = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  return {
    handlers,
    pressBack: () =>
      act(() => [...handlers].reverse().some(handler => handler())),
    restore() {
      listening.mockRestore();
      platform.restore();
    },
  };
}
