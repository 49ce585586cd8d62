import axios from 'axios';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import type {Addresses} from '../../src/native/services';
import {keepHeldTouches} from './heldTouches';
import './page.css';
import {ADDRESSES_PATH, OAUTH_PATHS} from './paths';
import {browserServices} from './services';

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

axios.get<Addresses>(ADDRESSES_PATH).then(({data: addresses}) => {
  createRoot(document.getElementById('root')!).render(
    <App services={browserServices(addresses)} />,
  );
});
