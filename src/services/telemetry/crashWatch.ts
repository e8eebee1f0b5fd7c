import { telemetry } from './telemetryService';

/** Takes over from the default handler, which would log the error's text and close the app. */
export function watchForCrashes(onCrash: () => void): void {
  const showToDeveloper = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // After an error that is not fatal the screen still works, so it stays.
    if (isFatal) onCrash();
    else telemetry.record({ type: 'error', code: 'crash' });
    if (__DEV__) showToDeveloper(error, isFatal);
  });
}
