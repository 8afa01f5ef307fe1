import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

export const KEY_BYTES = 32;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * AES-256-GCM. The label names where the bytes belong, so that they don't open
 * when moved to another row or file.
 */
export class SealingKey {
  readonly #bytes: Buffer;

  constructor(bytes: Buffer) {
    this.#bytes = bytes;
  }

  seal(plain: Uint8Array | string, label: string): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.#bytes, nonce);
    cipher.setAAD(Buffer.from(label));
    return Buffer.concat([
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  /** Throws if the bytes, the label or the key are not the ones sealed. */
  unseal(sealed: Uint8Array, label: string): Buffer {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, this.#bytes, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(label));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  }

  sealJson(value: unknown, label: string): Buffer {
    return this.seal(JSON.stringify(value), label);
  }

  unsealJson<T>(sealed: Uint8Array, label: string): T {
    return JSON.parse(this.unseal(sealed, label).toString()) as T;
  }

  /** 32 bytes that depend on the label and reveal nothing of this key. */
  derive(label: string): Buffer {
    return createHmac('sha256', this.#bytes).update(label).digest();
  }
}
