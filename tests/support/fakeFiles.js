// expo-file-system, on `device.files`.
const { device } = require('./fakeDevice');

/** Android's picker hands this over. It is not in `device.files`, so deleting it throws. */
const USERS_OWN_FILE = 'content://documents/picked';

/** All that Expo Go lets a project reach. In a build of its own, these are the app's. */
const SCOPE = ['file:///cache', 'file:///documents', 'file:///tmp', 'content://'];

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

function inScope(uri) {
  if (!SCOPE.some((folder) => uri.startsWith(folder))) throw new Error(`No permission for ${uri}`);
  return uri;
}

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
      this.uri === USERS_OWN_FILE ? device.picked.bytes : device.files.get(inScope(this.uri)),
    );
  }
  write(content, { encoding } = {}) {
    device.call('file.write');
    device.files.set(inScope(this.uri), Buffer.from(content, encoding));
  }
  delete() {
    if (!device.files.delete(inScope(this.uri))) throw new Error('No such file');
  }
  async move(target) {
    device.call('file.move');
    if (target.exists) throw new Error('The destination exists');
    device.files.set(inScope(target.uri), device.files.get(inScope(this.uri)));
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

module.exports = { Directory, File, inScope, USERS_OWN_FILE };
