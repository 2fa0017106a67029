import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

/** What the stand-ins below hold. It is global, so that it outlasts a relaunch. */
export const phone = (globalThis.secureDevice ??= {
  files: new Map(),
  secrets: new Map(),
  isKeystoreBusy: false,
});

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = bytes => ({ bytes, encoded: async encoding => bytes.toString(encoding) });

/** expo-crypto as on Android: combined data must be bytes, and decryption can append zeros. */
export const crypto = {
  randomUUID,
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: bytes => bytes.subarray(0) },
  async aesEncryptAsync(plain, key) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    const combined = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    return { combined: async () => combined };
  },
  async aesDecryptAsync(sealed, key) {
    const cipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, IV_BYTES));
    cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      cipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
      cipher.final(),
      Buffer.alloc(TAG_BYTES),
    ]);
  },
};

export const secureStore = {
  async getItemAsync(name) {
    if (phone.isKeystoreBusy) throw new Error('Keystore is busy');
    return phone.secrets.get(name) ?? null;
  },
  setItemAsync: async (name, value) => void phone.secrets.set(name, value),
};

class Entry {
  constructor(parent, name) {
    this.uri = name === undefined ? parent : `${parent.uri}/${name}`;
  }
}

class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error('Already exists');
    this.write(new Uint8Array());
  }
  write(bytes) {
    phone.files.set(this.uri, bytes);
  }
  async bytes() {
    if (!this.exists) throw new Error('Does not exist');
    return phone.files.get(this.uri);
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error('Does not exist');
  }
  moveSync(target, options) {
    target.create(options);
    target.write(phone.files.get(this.uri));
    this.delete();
  }
}

/** It exists while it holds a file. */
class Directory extends Entry {
  contents() {
    return [...phone.files.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents().length > 0;
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Already exists');
  }
  delete() {
    if (!this.exists) throw new Error('Does not exist');
    this.contents().forEach(uri => phone.files.delete(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: { uri: 'files' }, cache: { uri: 'file:///cache' } },
};
