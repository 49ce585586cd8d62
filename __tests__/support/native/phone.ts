import {fireEvent, screen} from '@testing-library/react-native';

export const FRAME = {x: 0, y: 0, width: 390, height: 844};
export const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}));

/** The native views of one kind, hidden or not. */
export const viewsOf = kind =>
  screen.container.queryAll(({type}) => type === kind);
