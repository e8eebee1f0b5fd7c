// jest-expo's own stand-ins fail silently (every digest is ""), so these really do the work.
const crypto = require('node:crypto');
const { connect, device } = require('./fakeDevice');

/** Android's picker hands this over. It is not in `device.files`, so deleting it throws. */
const USERS_OWN_FILE = 'content://documents/picked';

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
/** An async device call that is logged, and fails while it is broken. */
const logged =
  (name, action = () => {}) =>
  async (...args) => {
    device.call(name, ...args);
    return action(...args);
  };

class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return device.files.get(this.uri).length;
  }
  async bytes() {
    device.call('file.read');
    return new Uint8Array(
      this.uri === USERS_OWN_FILE ? device.picked.bytes : device.files.get(this.uri),
    );
  }
  write(content) {
    device.call('file.write');
    device.files.set(this.uri, Buffer.from(content));
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error('No such file');
  }
  async move(target) {
    device.call('file.move');
    if (target.exists) throw new Error('The destination exists');
    device.files.set(target.uri, device.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get contents() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    device.call('folder.delete');
    this.contents.forEach((uri) => device.files.delete(uri));
  }
}

function sealedData(combined) {
  if (typeof combined === 'string') throw new Error('Android takes bytes only');
  if (combined.length < 28) throw new Error('Too short for a nonce and a tag');
  return { bytes: Buffer.from(combined), combined: async () => new Uint8Array(combined) };
}

module.exports = {
  sqlite: {
    openDatabaseAsync: logged('sqlite.open', connect),
    defaultDatabaseDirectory: '/documents/SQLite',
  },

  crypto: {
    randomUUID: () => crypto.randomUUID(),
    getRandomBytesAsync: logged('random', (count) => new Uint8Array(crypto.randomBytes(count))),
    AESEncryptionKey: { import: async (bytes) => Buffer.from(bytes) },
    AESSealedData: { fromCombined: sealedData },
    async aesEncryptAsync(plain, key, { nonce: { length } }) {
      device.call('encrypt');
      const nonce = crypto.randomBytes(length);
      const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
      return sealedData(
        Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
      );
    },
    async aesDecryptAsync({ bytes }, key) {
      const decipher = crypto
        .createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12))
        .setAuthTag(bytes.subarray(-16));
      return new Uint8Array(
        Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]),
      );
    },
  },

  secureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getItemAsync: logged('secret.read', (key) => device.secrets.get(key) ?? null),
    setItemAsync: logged('secret.write', (key, value) => void device.secrets.set(key, value)),
    deleteItemAsync: logged('secret.delete', (key) => void device.secrets.delete(key)),
  },

  localAuthentication: {
    SecurityLevel: { BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    getEnrolledLevelAsync: async () => (device.biometrics.enrolled ? 3 : 2),
    authenticateAsync: logged('biometrics', () => ({ success: device.biometrics.passes })),
  },

  fileSystem: { File, Directory, Paths: { cache: 'file:///cache' } },

  // The "PDF" is the HTML itself. Real PDFs are checked in the browser tests.
  print: {
    printToFileAsync: logged('pdf', ({ html }) => {
      const uri = `file:///cache/Print/${crypto.randomUUID()}.pdf`;
      device.files.set(uri, Buffer.from(html));
      return { uri };
    }),
    printAsync: logged('print', ({ uri }) => {
      if (device.printError) throw device.printError;
      device.printed.push({ uri, text: device.files.get(uri).toString() });
    }),
  },

  sharing: {
    shareAsync: logged(
      'share',
      (uri) => void device.shared.push({ uri, text: device.files.get(uri).toString() }),
    ),
  },

  documentPicker: {
    getDocumentAsync: logged('pick', ({ type }) => {
      const { picked } = device;
      if (!picked || (type !== '*/*' && type !== picked.mimeType))
        return { canceled: true, assets: null };
      const isIos = require('react-native').Platform.OS === 'ios';
      const uri = isIos ? 'file:///tmp/Inbox/picked' : USERS_OWN_FILE;
      if (isIos) device.files.set(uri, picked.bytes);
      return {
        canceled: false,
        assets: [{ uri, size: picked.bytes.length, mimeType: picked.mimeType }],
      };
    }),
  },

  screenCapture: {
    preventScreenCaptureAsync: logged('capture.prevent'),
    allowScreenCaptureAsync: logged('capture.allow'),
  },

  diaryPrivacy: {
    excludeFolder: logged('excludeFolder'),
    closeSystemSheets: logged('closeSystemSheets'),
  },
};
