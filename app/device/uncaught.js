/** Tells `listener` of each error that nothing caught. React Native then handles it as it would have. */
export function onUncaughtError(listener) {
  const { ErrorUtils } = globalThis;
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
}
