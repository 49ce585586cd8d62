import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';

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
