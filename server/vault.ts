import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const FORMAT = 'v1';
const CIPHER = 'aes-256-gcm';

/** Encrypts secrets for the database. Each opens only for the user it was sealed for. */
export interface Vault {
  seal(userId: number, secret: string): string;
  open(userId: number, sealed: string): string;
}

export function createVault(key: Buffer): Vault {
  const label = (userId: number) => Buffer.from(`${FORMAT}:${userId}`);

  return {
    seal(userId, secret) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(label(userId));
      const data = Buffer.concat([cipher.update(secret), cipher.final()]);
      const packed = Buffer.concat([nonce, cipher.getAuthTag(), data]);
      return `${FORMAT}.${packed.toString('base64url')}`;
    },

    open(userId, sealed) {
      const packed = Buffer.from(sealed.slice(FORMAT.length + 1), 'base64url');
      const decipher = createDecipheriv(CIPHER, key, packed.subarray(0, 12))
        .setAAD(label(userId))
        .setAuthTag(packed.subarray(12, 28));
      return Buffer.concat([
        decipher.update(packed.subarray(28)),
        decipher.final(),
      ]).toString();
    },
  };
}
