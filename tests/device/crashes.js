function crash() {
  throw new Error('Injected crash');
}

module.exports = (appTest) => {
  appTest(
    'no crash in an overlay ends the app, and a lesser error changes nothing',
    async (app) => {
      const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
      await app.firstRun();
      const { telemetry } = require('../../src/services/telemetry/telemetryService');
      await app.act(() => global.ErrorUtils.getGlobalHandler()(new Error('Not fatal'), false));
      await app.find('button', 'Complete');
      expect(telemetry.queued()).toContainEqual({ type: 'error', code: 'crash' });

      jest.spyOn(require('../../src/components/crisis/Sheet'), 'Sheet').mockImplementation(crash);
      await app.tap('Crisis help');
      await app.find('button', 'Call 988');
      await app.tap('Close');

      jest
        .spyOn(require('../../src/components/ui/ModalContent'), 'ModalContent')
        .mockImplementation(crash);
      await app.tab('Settings');
      await app.tap('Erase all data');
      await app.see('Something went wrong');
      await app.tap('Reopen the diary');
      await app.find('button', 'Complete');

      await app.act(() => global.ErrorUtils.getGlobalHandler()(new Error('Fatal'), true));
      await app.see('Something went wrong');
      reactLog.mockRestore();
    },
  );
};
