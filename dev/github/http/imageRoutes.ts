import {Hono} from 'hono';
import type {Host} from '../host';
import {isSigned, signatureFor} from '../media/addresses';
import {
  avatarPng,
  BADGE_SVG,
  progressGif,
  screenshotPng,
} from '../media/pictures';

const LARGEST_AVATAR = 460;

const image = (type: string, body: Uint8Array<ArrayBuffer> | string) =>
  new Response(body, {
    headers: {'content-type': `image/${type}`, 'cache-control': 'max-age=300'},
  });

function pictureFor(original: string) {
  if (/\.svg\b|badge/.test(original)) {
    return image('svg+xml', BADGE_SVG);
  }
  return /\.gif\b/.test(original)
    ? image('gif', progressGif())
    : image('png', screenshotPng());
}

export const imageRoutes = ({world}: Host) =>
  new Hono()
    .get('/avatars/:login', c => {
      const asked = Math.round(Number(c.req.query('s')));
      return image(
        'png',
        avatarPng(
          c.req.param('login'),
          asked > 0 && asked < LARGEST_AVATAR ? asked : LARGEST_AVATAR,
        ),
      );
    })
    // Nothing is fetched from the original address; one with "missing" in it fails.
    .get('/camo/:signature/:hex', c => {
      const original = Buffer.from(c.req.param('hex'), 'hex').toString();
      const exists =
        c.req.param('signature') === signatureFor(original) &&
        !original.includes('missing');
      return exists ? pictureFor(original) : c.notFound();
    })
    .get('/private-user-images/:file', c =>
      isSigned(world, c.req.param('file'), c.req.query('jwt'))
        ? image('png', screenshotPng())
        : c.notFound(),
    );
