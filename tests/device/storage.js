const { Platform } = require('react-native');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const isIos = Platform.OS === 'ios';
const OWN_FOLDER = '/documents/SQLite';
const PROMISE = 'It stays on this device';
const openedFolder = () => device.callsTo('sqlite.open').at(-1)[2];

module.exports = (appTest) => {
  appTest('only a diary that no backup reaches is said to stay on the device', async (app) => {
    await app.launch();
    await app.see(PROMISE);
    expect(openedFolder()).toBe(OWN_FOLDER);
    expect(device.callsTo('excludeFolder')).toEqual(isIos ? [[OWN_FOLDER]] : []);

    device.isExpoGo = true;
    await app.relaunch();
    await app.see('This is a trial in Expo Go');
    await app.see(isIos ? /stays out of iCloud/ : /cannot keep this diary out of/);
    await app.dontSee(PROMISE);
    expect(openedFolder()).toBe(isIos ? 'file:///cache/SQLite' : OWN_FOLDER);
    if (!isIos) return;

    device.isExpoGo = false;
    device.broken.add('excludeFolder');
    await app.relaunch();
    await app.see('iCloud can copy this diary');
    await app.dontSee(PROMISE);
  });

  if (!isIos) return;

  appTest('a diary that Expo Go already holds opens where it is', async (app) => {
    device.isExpoGo = true;
    device.files.set(`file://${OWN_FOLDER}/diary.db`, Buffer.alloc(0));
    await app.startWith(angerDiary({ 0: 4 }));
    expect(openedFolder()).toBe(OWN_FOLDER);
    await app.see(/cannot keep this diary out of/);
    await app.tap('Make a backup');
    await app.find('button', 'Export backup');
  });

  appTest('a build without the privacy module says so, and still opens the diary', async (app) => {
    device.hasPrivacyModule = false;
    await app.startWith(angerDiary({ 0: 4 }));
    await app.see(/^This build lacks its DiaryPrivacy module/);
    await app.see('iCloud can copy this diary');
  });
};
