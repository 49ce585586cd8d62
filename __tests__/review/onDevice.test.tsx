import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';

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
