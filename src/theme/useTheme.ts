import {createContext, useContext, useSyncExternalStore} from 'react';
import {Appearance, Dimensions} from 'react-native';
import {create} from 'zustand';
import {optionColors} from './tints';
import {palettes, type Scheme} from './tokens';

const WIDE_WINDOW = 900;
const TABLET_SHORT_SIDE = 500;

const currentScheme = (): Scheme =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

/** Read once a change: Chromium drops its change event if a render reads the new scheme first. */
export const useScheme = create<Scheme>(set => {
  Appearance.addChangeListener(() => set(currentScheme()));
  return currentScheme();
});

export const useColors = () => palettes[useScheme()];

export const useOptionColors = () => optionColors[useScheme()];

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

export function isWindowWide(): boolean {
  const {width, height} = Dimensions.get('screen');
  return (
    Dimensions.get('window').width >= WIDE_WINDOW &&
    Math.min(width, height) >= TABLET_SHORT_SIDE
  );
}

/** Holds a part of the app in one layout, whatever the window does. */
export const WideContext = createContext<boolean | undefined>(undefined);

/** Whether there is room for the rail and the board. A phone on its side has none. */
export function useIsWide(): boolean {
  const isWide = useSyncExternalStore(onResize, isWindowWide);
  return useContext(WideContext) ?? isWide;
}
