import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {FRAME, INSETS} from './phone';

/** Renders the whole app with React Native's own components, on a phone with a notch. */
export async function renderApp(device) {
  await render(<App services={device} />);
  const [provider] = screen.container.queryAll(
    ({type}) => type === 'RNCSafeAreaProvider',
  );
  await fireEvent(provider, 'insetsChange', {
    nativeEvent: {frame: FRAME, insets: INSETS},
  });
}
