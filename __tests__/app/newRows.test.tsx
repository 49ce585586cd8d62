import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {NewRow} from '../../src/components/layout/NewRow';

const ROWS = Array.from({length: 200}, (_, index) => `Row ${index}`);

/** A list on a device so slow that only `giveTime` lets waiting rows draw. */
async function renderList() {
  const waiting = new Set();
  let hasTime = false;
  const pacer = {
    begin() {},
    hasTime: () => hasTime,
    wait(retry) {
      waiting.add(retry);
      return () => waiting.delete(retry);
    },
  };
  const list = createRef();
  await render(
    <FlashList
      ref={list}
      testID="list"
      data={ROWS}
      // Each row is of its own kind, so none is recycled.
      getItemType={row => row}
      renderItem={({item}) => (
        <NewRow pacer={pacer} roomHeight={60}>
          <Text>{item}</Text>
        </NewRow>
      )}
    />,
  );
  async function giveTime() {
    hasTime = true;
    await act(() => waiting.forEach(retry => retry()));
    hasTime = false;
  }
  return {list: list.current, giveTime};
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('the rows of a list’s first screen wait for their turn', async () => {
  const {giveTime} = await renderList();
  expect(screen.queryByText('Row 1')).toBeNull();
  await giveTime();
  expect(screen.getByText('Row 1')).toBeOnTheScreen();
});

test('rows around the one that is jumped to draw at once, so they can’t push it away', async () => {
  const {list} = await renderList();
  await act(() => {
    list.scrollToIndex({index: 50, animated: false});
  });
  expect(screen.getByText('Row 49')).toBeOnTheScreen();
  expect(screen.getByText('Row 50')).toBeOnTheScreen();
});

test('rows that are scrolled to draw at once', async () => {
  const {list} = await renderList();
  await fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {contentOffset: {x: 0, y: list.getLayout(50).y}},
  });
  expect(screen.getByText('Row 50')).toBeOnTheScreen();
});
