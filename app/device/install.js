// A phone's app is installed and updated by its store, and its storage is never cleared behind its back.
export const keepForOffline = () => {};
export const askToKeepStorage = () => {};
