import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press, viewsOf} from '../support/native/phone';

const TITLE = 'Lamp flickers at dusk';
const UPLOAD = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d';

const imagesOf = alt =>
  viewsOf('Image').filter(({props}) => props['aria-label'] === alt);

async function findImage(alt, address) {
  await waitFor(() =>
    expect(imagesOf(alt)[0]?.props.source.uri).toContain(address),
  );
  return imagesOf(alt)[0];
}

async function openIssue(bodyFor) {
  const {app, device, github} = await signedIn();
  github.addIssue('orbit/app', {
    title: TITLE,
    body: bodyFor(github),
    assignees: ['mira'],
  });
  app.stop();
  await renderApp(device);
  await fireEvent.press(await screen.findByText(TITLE));
  return github;
}

test('a screenshot is asked for by one view at one address, however often it is shown', async () => {
  jest.spyOn(Image, 'getSize');
  const github = await openIssue(
    ({attachmentUrl}) => `![queue](${attachmentUrl(UPLOAD)})`,
  );
  const first = await findImage('queue', 'jwt=');
  const {uri} = first.props.source;
  first.props.onLoad({nativeEvent: {source: {width: 640, height: 360}}});
  expect(await screen.findByRole('link', {name: 'queue'})).toHaveStyle({
    width: 640,
  });
  expect(imagesOf('queue')[0] === first).toBe(true);

  await press('Back');
  github.advance(60_000);
  await fireEvent.press(await screen.findByText(TITLE));
  await press('queue', 'link');
  await screen.findByRole('button', {name: 'Zoom in'});
  expect(new Set(imagesOf('queue').map(({props}) => props.source.uri))).toEqual(
    new Set([uri]),
  );
  expect(Image.getSize).not.toHaveBeenCalled();
});

test('a badge that the device cannot decode is drawn as shapes, and a lost image as its alt text', async () => {
  await openIssue(
    () =>
      '![build](https://example.test/badge.svg) ![lost](https://example.test/missing.gif)',
  );
  for (const alt of ['build', 'lost']) {
    await (await findImage(alt, '/camo/')).props.onError();
  }

  expect(await screen.findByRole('link', {name: 'build'})).toHaveStyle({
    width: 88,
  });
  expect(viewsOf('RNSVGTSpan').map(({props}) => props.content)).toEqual([
    'build',
    'passing',
  ]);
  expect(viewsOf('RNSVGImage')).toHaveLength(0);
  expect(await screen.findByText('Open on GitHub')).toBeOnTheScreen();
});
