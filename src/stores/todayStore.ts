import {today, type Day} from '../domain/calendar';
import {useDevice} from './deviceStore';
import {defineStore, onEnd} from './scope';

const CHECK_EVERY_MS = 60_000;

/** The device's day, so that `@today` and `@current` move on while a screen is open. */
export const useToday = defineStore<{day: Day}>(app => set => {
  const update = () => set({day: today()});
  const timer = setInterval(update, CHECK_EVERY_MS);
  onEnd(app, () => clearInterval(timer));
  onEnd(app, useDevice.of(app).subscribe(update));
  return {day: today()};
});
