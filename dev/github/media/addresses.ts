import {MINUTE} from '../world/time';
import {digest, type World} from '../world/world';

const SIGNATURE_LIFETIME = 5 * MINUTE;

export const signatureFor = (text: string) => digest(`stand-in ${text}`);

/** Where a body points to an upload. As in a private repository, it answers 404. */
export const attachmentUrl = (world: World, uuid: string) =>
  `${world.origin}/user-attachments/assets/${uuid}`;

export const proxiedUrl = (world: World, url: string) =>
  `${world.origin}/camo/${signatureFor(url)}/${Buffer.from(url).toString('hex')}`;

export function signedUrl(world: World, uuid: string) {
  const file = `1001-${uuid}.png`;
  const expiresAt = world.now() + SIGNATURE_LIFETIME;
  return `${world.origin}/private-user-images/${file}?jwt=${expiresAt}.${signatureFor(file + expiresAt)}`;
}

export function isSigned(world: World, file: string, jwt = '') {
  const [expiresAt, signature] = jwt.split('.');
  return (
    signature === signatureFor(file + expiresAt) &&
    Number(expiresAt) > world.now()
  );
}
