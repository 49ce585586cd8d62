import {send} from '../../api/http';
import {readSvg, type SvgDrawing} from '../../domain/markdown/svg';
import {perScope, type Account} from '../scope';

export interface Bitmap {
  uri: string;
  width: number;
  height: number;
}

export type LoadedImage = Bitmap | SvgDrawing;

/**
 * By the address written in the body. GitHub signs that anew at each refresh,
 * and only the address that loaded first is in the device's memory.
 */
export const loadedImagesOf = perScope<Account, Map<string, LoadedImage>>(
  () => new Map(),
);

/** Gives nothing unless the address holds an SVG that can be drawn. No token is sent. */
export const fetchSvg = ({signal}: Account, url: string) =>
  send({method: 'GET', url, headers: {Accept: 'image/svg+xml'}, signal}).then(
    ({status, body}) =>
      status === 200 && typeof body === 'string' ? readSvg(body) : undefined,
    () => undefined,
  );
