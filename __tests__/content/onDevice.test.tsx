import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {SystemDatePicker} from '../../src/native/datePicker';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';
import {STALL} from '../support/sample';

test('a day chosen in the system’s calendar, however late in that day, reaches GitHub', async () => {
  const {app, device, github} = await signedIn();
  app.stop();
  await renderApp({...device, DatePicker: SystemDatePicker});

  await press(/Uploads stall/);
  await press('All properties');
  await press(/^Target date, /);
  await fireEvent(await screen.findByLabelText('Calendar'), 'change', {
    nativeEvent: {timestamp: new Date(2031, 11, 31, 23, 59).getTime()},
  });
  await press('Save');

  await screen.findByRole('button', {name: 'Target date, 2031-12-31'});
  expect(
    github.fieldValue(github.item('Orbit 2.0', STALL), 'Target date'),
  ).toBe('2031-12-31');
});

test('a new item’s form stays as it was saved while its kept text is being erased', async () => {
  const {app, device} = await signedIn();
  app.stop();
  let erase;
  const removeItem = key =>
    key.startsWith('unsent/')
      ? new Promise(resolve => (erase = resolve))
      : device.keyValueStore.removeItem(key);
  await renderApp({
    ...device,
    keyValueStore: {...device.keyValueStore, removeItem},
  });
  await press('Projects', 'tab');
  await press(/^Orbit 2\.0/);
  await press('Add');
  await press('New draft');
  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Too dim');

  await press('Save');

  await waitFor(() => expect(erase).toBeDefined());
  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Too dim');
  await act(async () => erase());
  await screen.findByRole('heading', {name: 'Too dim'});
});

// Unlike a browser, a device throws on text that stands outside a Text.
test('every kind of Markdown draws with native components, and takes a comment', async () => {
  const {app, device, github} = await signedIn();
  const showcase = github.issue('orbit/app#429');
  github.edit(showcase, {assignees: ['mira']});
  app.stop();
  await renderApp(device);
  await fireEvent.press(await screen.findByText(showcase.title));

  expect(await screen.findByText('500 workspaces')).toHaveStyle({
    fontFamily: 'Inter-SemiBold',
  });
  expect(screen.getByText('not')).toHaveStyle({
    fontFamily: 'System',
    fontStyle: 'italic',
  });
  expect(screen.getByText('everyone')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  await press('If something goes wrong');
  await press('@lena', 'link');
  expect(device.browser.open).toHaveBeenCalledWith(`${github.url}/lena`);

  await fireEvent.changeText(
    screen.getByLabelText('Add a comment'),
    'This one is for you, @rav',
  );
  await press(/^@ravi/);
  await press('Comment');
  // The body mentions him too.
  await waitFor(() =>
    expect(screen.getAllByRole('link', {name: '@ravi'})).toHaveLength(2),
  );
  expect(github.comments(showcase).at(-1).body).toBe(
    'This one is for you, @ravi',
  );
});

test('a diff and its threads draw with native components, and a line takes a suggestion', async () => {
  const {app, device, github} = await signedIn();
  const pull = github.pull('orbit/api#91');
  app.stop();
  await renderApp(device);
  await press(/Review requests/, 'tab');
  await fireEvent.press(await screen.findByText(pull.title));
  await press(/^Files changed/);
  await press(/^Line 2, added: import/);
  await press('Suggest');
  await press('Add to review');
  await press('Review changes');
  await screen.findByText(/^As of commit/);
  await press('Approve');
  await waitFor(() =>
    expect(github.reviews(pull).at(-1).state).toBe('APPROVED'),
  );
  expect(pull.threads[1].comments[0].body).toMatch(/^```suggestion\nimport/);
});
