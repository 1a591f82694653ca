import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { SettingError } from './config.ts';

const KEY_BYTES = 32;
const [VERSION_END, NONCE_END, TAG_END] = [4, 16, 32];

/** AES-256-GCM. A sealed value is the key's version, a fresh nonce, the tag, then the cipher text. */
export interface Keyring {
  /** `boundTo` names the row, so that a sealed value copied into another row does not open. */
  seal(plain: string, boundTo: string): Buffer;
  open(sealed: Buffer, boundTo: string): string;
  /** How a value begins when the newest key sealed it. */
  version: Buffer;
}

export const newMasterKey = (): string => randomBytes(KEY_BYTES).toString('base64');

function readKey(text: string) {
  const bytes = Buffer.from(text, /^[0-9a-f]{64}$/i.test(text) ? 'hex' : 'base64');
  if (bytes.length !== KEY_BYTES) {
    throw new SettingError('"MASTER_KEY" must be 32 bytes in base64 or hex; make one with: openssl rand -base64 32');
  }
  return { bytes, version: createHash('sha256').update(bytes).digest().subarray(0, VERSION_END) };
}

export const splitKeys = (masterKeys: string): string[] => masterKeys.trim().split(/[\s,]+/);

/** `masterKeys` lists the newest key first, then any that a rotation has not finished with. */
export function createKeyring(masterKeys: string): Keyring {
  const [newest = '', ...older] = splitKeys(masterKeys);
  const current = readKey(newest);
  const keys = [current, ...older.map(readKey)];
  return {
    version: current.version,
    seal(plain, boundTo) {
      const nonce = randomBytes(NONCE_END - VERSION_END);
      const cipher = createCipheriv('aes-256-gcm', current.bytes, nonce).setAAD(Buffer.from(boundTo));
      const text = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([current.version, nonce, cipher.getAuthTag(), text]);
    },
    open(sealed, boundTo) {
      const key = keys.find(({ version }) => version.equals(sealed.subarray(0, VERSION_END)));
      if (!key) throw new SettingError('The master key is not the one that sealed this database. Check "MASTER_KEY".');
      const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(VERSION_END, NONCE_END));
      decipher.setAAD(Buffer.from(boundTo)).setAuthTag(sealed.subarray(NONCE_END, TAG_END));
      return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]).toString();
    },
  };
}
