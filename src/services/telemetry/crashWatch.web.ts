export function watchForCrashes(onCrash: () => void): void {
  window.addEventListener('error', (event) => {
    // Layout notices such as ResizeObserver's arrive here too, with no error attached.
    if (!event.error) return;
    onCrash();
    // Keeps the error's text out of the console.
    if (!__DEV__) event.preventDefault();
  });
}
