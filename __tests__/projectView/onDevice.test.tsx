import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {FRAME, press, viewsOf} from '../support/native/phone';
import {isWrite} from '../support/requests';

/** The board draws no column until it is told its width. */
const layOutUntil = label =>
  waitFor(() => {
    viewsOf('View').forEach(({props}) =>
      props.onLayout?.({nativeEvent: {layout: FRAME}}),
    );
    expect(screen.queryByLabelText(label)).toBeOnTheScreen();
  });

async function openProject() {
  const {app, device, github} = await signedIn();
  app.stop();
  await renderApp(device);
  await press('Projects', 'tab');
  await fireEvent.press(await screen.findByText('Orbit 2.0'));
  return github;
}

const search = async text =>
  fireEvent.changeText(await screen.findByLabelText('Search items'), text);

test('a search is narrowed in the sheet, saved as a view and deleted again', async () => {
  await openProject();

  await search('status:doing');
  await press('Filter');
  await press('Pull request', 'checkbox');
  expect(await screen.findByText('1 of 34 items matches')).toBeOnTheScreen();
  await press('Apply');
  await screen.findByRole('button', {name: 'Remove Pull request'});

  await press('Save view');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'In flight');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());

  await press('My Work', 'tab');
  await press('Saved Views');
  await press('Actions for In flight');
  await press('Delete');
  expect(await screen.findByText('No saved views yet')).toBeOnTheScreen();
});

test('a cell of the table changes its field', async () => {
  const github = await openProject();
  await search('#412');
  await press('Table', 'tab');
  await fireEvent(await screen.findByTestId('table-window'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });

  await press('Priority, High');
  await press('Low', 'radio');

  await screen.findByRole('button', {name: 'Priority, Low'});
  expect(
    github.fieldValue(github.item('Orbit 2.0', 'orbit/app#412'), 'Priority'),
  ).toBe('Low');
});

test('a pull spins one column of a board, and a swipe goes back only from the edge', async () => {
  const github = await openProject();
  await press('Board', 'tab');
  await layOutUntil('Doing');
  const pullOf = name =>
    screen.getByLabelText(name).queryAll(({props}) => props.refreshControl)[0]
      .props.refreshControl.props;
  await waitFor(() => expect(pullOf('Doing').refreshing).toBe(false));

  const reply = github.hold('/api/graphql');
  pullOf('Todo').onRefresh();
  await waitFor(() => expect(pullOf('Todo').refreshing).toBe(true));
  expect(pullOf('Doing').refreshing).toBe(false);
  reply.release();
  await waitFor(() => expect(pullOf('Todo').refreshing).toBe(false));

  const project = viewsOf('RNSScreen').at(-1);
  expect(String(project.props.fullScreenSwipeEnabled)).toBe('false');
});

test('a screen reader moves a card to another swimlane, whose count shows as pending meanwhile', async () => {
  const github = await openProject();
  await search('#418');
  await press('Board', 'tab');
  await press('Group and sort');
  await press(/^Swimlanes/);
  await press('Priority', 'radio');
  await press('Done');
  await layOutUntil('Medium, 1 item');

  await fireEvent(await screen.findByTestId('item'), 'accessibilityAction');
  const write = github.hold(isWrite);
  await press('Low', 'radio');

  const isPending = name =>
    screen
      .getAllByRole('button', {name})
      .some(band => within(band).queryByLabelText('Saving'));
  await waitFor(() => expect(isPending('Low, 0 items')).toBe(true));
  expect(isPending('Medium, 1 item')).toBe(true);
  expect(isPending('High, 0 items')).toBe(false);

  write.release();
  await screen.findByRole('button', {name: 'Low, 1 item'});
  expect(isPending('Low, 1 item')).toBe(false);
  expect(
    github.fieldValue(github.item('Orbit 2.0', 'orbit/app#418'), 'Priority'),
  ).toBe('Low');
});
