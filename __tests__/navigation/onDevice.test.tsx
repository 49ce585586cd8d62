import {screen} from '@testing-library/react-native';
import {Dimensions, Linking} from 'react-native';
import {links} from '../../src/native/links';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {androidBackButton} from '../support/native/backButton';
import {press} from '../support/native/phone';

const TABLET = {width: 1200, height: 800, scale: 2, fontScale: 1};

const heading = name => screen.queryByRole('heading', {name});

test('on a tablet, the launch’s link opens beside My Work, and Android’s back button closes the pane', async () => {
  const {app, device, github} = await signedIn();
  app.stop();
  Dimensions.set({window: TABLET, screen: TABLET});
  Linking.getInitialURL.mockResolvedValue(
    `${github.url.replace('http', 'laneway')}/orbit/api/pull/91`,
  );
  await renderApp({...device, links});
  await screen.findByRole('heading', {name: /^Paginate the audit log/});
  expect(heading('My Work')).toBeOnTheScreen();

  const {pressBack, restore} = androidBackButton();
  await press(/Uploads stall/);
  await screen.findByRole('heading', {name: 'orbit/app #412'});
  await pressBack();
  expect(heading(/^orbit/)).toBeNull();
  expect(heading('My Work')).toBeOnTheScreen();
  restore();
});
