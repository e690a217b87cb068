/** The cutter is a fifth of the app's code, so it is evaluated at its first use and not at launch. */
export function loadCutter() {
  return import('@lucarne/cutter');
}
