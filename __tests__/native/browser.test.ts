import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {browser} from '../../src/native/browser';

jest.mock('react-native', () => ({Linking: {openURL: jest.fn()}}));
jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {isAvailable: jest.fn(), open: jest.fn(), close: jest.fn()},
}));

const PAGE = 'https://github.example/login/device';

beforeEach(() => {
  jest.resetAllMocks();
  InAppBrowser.isAvailable.mockResolvedValue(true);
});

test('a double tap shows one page, and closing touches nothing once it is gone', async () => {
  InAppBrowser.open.mockReturnValue(
    new Promise(dismiss => InAppBrowser.close.mockImplementation(dismiss)),
  );
  const shown = browser.open(PAGE);
  await browser.open(PAGE);
  browser.close();
  await shown;
  browser.close();

  expect(InAppBrowser.open).toHaveBeenCalledTimes(1);
  expect(InAppBrowser.close).toHaveBeenCalledTimes(1);
});

test('a page that fails to open does not block the next', async () => {
  InAppBrowser.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(browser.open(PAGE)).rejects.toThrow('No activity');
  await browser.open(PAGE);
  expect(InAppBrowser.open).toHaveBeenCalledTimes(2);
});

test('the system takes mail links, and pages on a device without an in-app browser', async () => {
  await browser.open('mailto:mira@example.com');
  InAppBrowser.isAvailable.mockResolvedValue(false);
  await browser.open(PAGE);

  expect(Linking.openURL.mock.calls).toEqual([
    ['mailto:mira@example.com'],
    [PAGE],
  ]);
  expect(InAppBrowser.open).not.toHaveBeenCalled();
});
