import {Hono} from 'hono';
import type {Host} from '../host';
import {isSigned, signatureFor} from '../media/addresses';
import {avatarPng, screenshotPng} from '../media/pictures';

const LARGEST_AVATAR = 460;

const png = (bytes: Uint8Array<ArrayBuffer>) =>
  new Response(bytes, {
    headers: {'content-type': 'image/png', 'cache-control': 'max-age=300'},
  });

export const imageRoutes = ({world}: Host) =>
  new Hono()
    .get('/avatars/:login', c => {
      const asked = Math.round(Number(c.req.query('s')));
      return png(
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
      return exists ? png(screenshotPng()) : c.notFound();
    })
    .get('/private-user-images/:file', c =>
      isSigned(world, c.req.param('file'), c.req.query('jwt'))
        ? png(screenshotPng())
        : c.notFound(),
    );
