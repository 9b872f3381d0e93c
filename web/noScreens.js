// The tab bar asks for native screens with `require`, which would keep the bundle from splitting.
export const screensEnabled = () => false;
