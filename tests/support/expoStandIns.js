// jest-expo's own stand-ins fail silently (every digest is ""), so these really do the work.
const crypto = require('node:crypto');
const { device } = require('./fakeDevice');
const { Directory, File, inScope, USERS_OWN_FILE } = require('./fakeFiles');
const { sqlite } = require('./fakeSqlite');

const isIos = () => require('react-native').Platform.OS === 'ios';

/** An async device call that is logged, and fails while it is broken. */
const logged =
  (name, action = () => {}) =>
  async (...args) => {
    device.call(name, ...args);
    return action(...args);
  };

/** iOS refuses anything but exact base64. */
function binary(input) {
  if (typeof input !== 'string') return Buffer.from(input);
  const bytes = Buffer.from(input, 'base64');
  if (bytes.toString('base64') !== input) throw new Error('Invalid base64');
  return bytes;
}

function sealedData(combined) {
  if (combined.length < 28) throw new Error('Too short for a nonce and a tag');
  const bytes = Buffer.from(combined);
  const formatted = (part, format) =>
    format === 'base64' ? part.toString('base64') : new Uint8Array(part);
  return {
    bytes,
    combined: logged('sealed.combined', (format) => formatted(bytes, format)),
    iv: async (format) => formatted(bytes.subarray(0, 12), format),
    // Its types offer `encoding`, which neither phone reads.
    ciphertext: async ({ includeTag } = {}) =>
      formatted(bytes.subarray(12, includeTag ? undefined : -16)),
  };
}

/** Failures are results. Only a broken activity throws. */
function biometricResult() {
  const { enrolled, passes, error } = device.biometrics;
  if (!enrolled) return { success: false, error: isIos() ? 'not_enrolled' : 'not_available' };
  return passes ? { success: true } : { success: false, error };
}

const diaryPrivacy = {
  excludeFolder: logged('excludeFolder'),
  // A sheet that is closed from outside never reports back.
  closeSystemSheets: logged('closeSystemSheets', () => {
    if (device.sheet?.name !== 'pick') device.sheet = null;
  }),
};

module.exports = {
  sqlite,

  crypto: {
    randomUUID: () => crypto.randomUUID(),
    getRandomBytesAsync: logged('random', (count) => new Uint8Array(crypto.randomBytes(count))),
    AESEncryptionKey: { import: async (bytes) => Buffer.from(bytes) },
    AESSealedData: {
      fromParts(nonce, tagged) {
        device.call('sealed.fromParts', typeof nonce, typeof tagged);
        return sealedData(Buffer.concat([binary(nonce), binary(tagged)]));
      },
    },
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
    getEnrolledLevelAsync: async () => {
      const { enrolled, error } = device.biometrics;
      return enrolled && !(isIos() && error === 'lockout') ? 3 : 2;
    },
    authenticateAsync: logged('biometrics', biometricResult),
  },

  fileSystem: { File, Directory, Paths: { cache: 'file:///cache', document: 'file:///documents' } },

  // The "PDF" is the HTML itself. Real PDFs are checked in the browser tests.
  print: {
    printToFileAsync: logged('pdf', ({ html, base64 }) => {
      const cache = device.isExpoGo && !isIos() ? 'file:///expo-go/cache' : 'file:///cache';
      const uri = `${cache}/Print/${crypto.randomUUID()}.pdf`;
      device.files.set(uri, Buffer.from(html));
      return { uri, base64: base64 ? Buffer.from(html).toString('base64') : null };
    }),
    printAsync: logged('print', async ({ uri }) => {
      if (device.isPrinting) throw new Error('Another print request is already in progress');
      if (device.printError) throw device.printError;
      device.printed.push({ uri, text: device.files.get(uri).toString() });
      // Android answers as soon as its dialog is up.
      if (!isIos()) return;
      device.isPrinting = true;
      await device.showSheet('print');
      device.isPrinting = false;
    }),
  },

  sharing: {
    shareAsync: logged('share', async (uri) => {
      if (device.sheet) throw new Error('Another sheet is open');
      device.shared.push({ uri, text: device.files.get(inScope(uri)).toString() });
      await device.showSheet('share');
    }),
  },

  documentPicker: {
    getDocumentAsync: logged('pick', async ({ type }) => {
      await device.showSheet('pick');
      const { picked } = device;
      if (!picked || (type !== '*/*' && type !== picked.mimeType))
        return { canceled: true, assets: null };
      const uri = isIos() ? 'file:///tmp/Inbox/picked' : USERS_OWN_FILE;
      if (isIos()) device.files.set(uri, picked.bytes);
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

  expo: {
    isRunningInExpoGo: () => device.isExpoGo,
    requireOptionalNativeModule: (name) =>
      name === 'DiaryPrivacy' && isIos() && device.hasPrivacyModule && !device.isExpoGo
        ? diaryPrivacy
        : null,
  },
};
