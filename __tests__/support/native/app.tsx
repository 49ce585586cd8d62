import {fireEvent, render} from '@testing-library/react-native';
import {App} from '../../../App';
import {FRAME, INSETS, viewsOf} from './phone';

/** Renders the whole app with React Native's own components, on a phone with a notch. */
export async function renderApp(device) {
  await render(<App services={device} />);
  const [provider] = viewsOf('RNCSafeAreaProvider');
  await fireEvent(provider, 'insetsChange', {
    nativeEvent: {frame: FRAME, insets: INSETS},
  });
}
