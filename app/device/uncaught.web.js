export function onUncaughtError(listener) {
  addEventListener('error', ({ error }) => error && listener(error));
  addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
