import {defineStore, onEnd, type AppScope} from './scope';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export const useDevice = defineStore<DeviceState>(app => (set, get) => {
  const {connectivity, lifecycle} = app.services;
  set({isOnline: true, isForeground: true});
  onEnd(
    app,
    connectivity.subscribe(isOnline => set({isOnline})),
  );
  onEnd(
    app,
    lifecycle.subscribe(isForeground => set({isForeground})),
  );
  return get();
});

export const useIsOnline = (): boolean => useDevice(state => state.isOnline);

/** Calls back when the app returns to the foreground or the network comes back. */
export const onResume = (app: AppScope, listener: () => void): (() => void) =>
  useDevice.of(app).subscribe((now, before) => {
    const isActive = (state: DeviceState) =>
      state.isOnline && state.isForeground;
    if (isActive(now) && !isActive(before)) {
      listener();
    }
  });
