import type {Outcome} from '../../domain/outcome';
import {DEFAULT_DISPLAY, type DisplaySettings} from '../../domain/preferences';
import {DISPLAY_FORMAT, forDevice} from '../../storage/preferences';
import {openPreference, type PreferenceStatus} from './preference';
import {defineStore} from '../scope';

interface DisplayState extends PreferenceStatus {
  display: DisplaySettings;
  setDisplay<Name extends keyof DisplaySettings>(
    name: Name,
    value: DisplaySettings[Name],
  ): Promise<Outcome>;
}

/** The display settings, which belong to the device. */
export const useDisplay = defineStore<DisplayState>(app => set => {
  const {save, ...status} = openPreference(
    app,
    forDevice(DISPLAY_FORMAT),
    ({values, ...read}) =>
      set({
        ...read,
        display: Object.assign({}, DEFAULT_DISPLAY, ...Object.values(values)),
      }),
  );
  return {
    ...status,
    display: DEFAULT_DISPLAY,
    setDisplay: (name, value) => save(name, {[name]: value}),
  };
});
