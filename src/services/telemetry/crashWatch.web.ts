/** preventDefault keeps the error's text out of the console. */
export function watchForCrashes(onCrash: () => void): void {
  const handle = (event: Event) => {
    onCrash();
    if (!__DEV__) event.preventDefault();
  };
  window.addEventListener('unhandledrejection', handle);
  // Layout notices such as ResizeObserver's arrive here too, with no error attached.
  window.addEventListener('error', (event) => event.error && handle(event));
}
