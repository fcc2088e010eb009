// Lets eslint-plugin-import follow package.json's `imports`, which its own resolver does not read.
exports.interfaceVersion = 2;

exports.resolve = (source, file) => {
  try {
    const path = require('node:module').createRequire(file).resolve(source);
    return { found: true, path: source.startsWith('node:') ? null : path };
  } catch {
    return { found: false };
  }
};
