import {trigger} from 'react-native-haptic-feedback';

// Android 11 and later play these as touch feedback, which people can turn off.
const EFFECTS = {
  lift: 'longPress',
  drop: 'gestureEnd',
  refusal: 'reject',
} as const;

export interface Haptics {
  play(moment: keyof typeof EFFECTS): void;
}

export const haptics: Haptics = {
  play: moment => trigger(EFFECTS[moment]),
};
