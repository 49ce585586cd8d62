import {configure} from '@testing-library/react-native';
import {View} from 'react-native';
// NativeWind leaves the core components unregistered under test.
import 'react-native-css-interop/dist/runtime/components';
import {FRAME} from './phone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const ROW_HEIGHT = 60;

// With a cold cache, Babel compiles each screen during the wait for it.
configure({asyncUtilTimeout: 60_000});
jest.setTimeout(180_000);

// Answers come from a real server, at moments that no `act` can surround.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// Nothing is laid out here, and a list whose rows measure nothing mounts them all.
View.prototype.measureLayout.mockImplementation(function (_relativeTo, report) {
  const isRow = this.props.index !== undefined;
  report(0, 0, FRAME.width, isRow ? ROW_HEIGHT : FRAME.height);
});
