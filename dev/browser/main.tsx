import axios from 'axios';
import {createDevice} from './device';
import {keepHeldTouches} from './heldTouches';
import './page.css';
import {NO_LAUNCH, OAUTH_PATHS} from './paths';

axios.interceptors.request.use(request => ({
  ...request,
  url: OAUTH_PATHS.find(path => request.url?.endsWith(path)) ?? request.url,
}));

// Escape stands in for Android's back button: it closes the sheet on top.
window.addEventListener(
  'keydown',
  ({key}) => {
    if (key === 'Escape') {
      const scrims = document.querySelectorAll<HTMLElement>(
        '[data-testid=scrim]',
      );
      [...scrims].at(-1)?.click();
    }
  },
  {capture: true},
);

keepHeldTouches();

const device = createDevice(document.getElementById('root')!);
// For the browser tests.
Object.assign(window, {device});
if (location.search !== NO_LAUNCH) {
  device.launch();
}
