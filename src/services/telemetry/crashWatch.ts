/** Takes over from the default handler, which would log the error's text and close the app. */
export function watchForCrashes(onCrash: () => void): void {
  const showToDeveloper = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onCrash();
    if (__DEV__) showToDeveloper(error, isFatal);
  });
}
