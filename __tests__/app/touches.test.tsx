import {act, render, screen} from '@testing-library/react-native';
import '../../global.css';
import {Pressable, Row} from '../../src/components/common';

const TOUCH = {
  persist() {},
  currentTarget: {measure() {}},
  nativeEvent: {pageX: 0, pageY: 0},
};

const button = () => screen.getByRole('button');
const send = handler => act(() => button().props[handler](TOUCH));
const wait = ms => act(() => jest.advanceTimersByTime(ms));
const shade = () => button().props.style.backgroundColor;

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a row lights up under a resting finger, but not under one that starts a scroll', async () => {
  await render(<Row label="Licences" onPress={() => {}} />);
  await send('onResponderGrant');
  await wait(60);
  expect(shade()).toBeUndefined();
  await send('onResponderTerminate');
  await wait(500);
  expect(shade()).toBeUndefined();

  await send('onResponderGrant');
  await wait(120);
  expect(shade()).toBeDefined();
});

test('a quick tap counts, and a hold takes no longer than it was asked to', async () => {
  const handlers = {onPress: jest.fn(), onLongPress: jest.fn()};
  await render(<Pressable role="button" delayLongPress={300} {...handlers} />);
  await send('onResponderGrant');
  await send('onResponderRelease');
  expect(handlers.onPress).toHaveBeenCalledTimes(1);

  await send('onResponderGrant');
  await wait(300);
  expect(handlers.onLongPress).toHaveBeenCalledTimes(1);
});
