const project = (platform) => {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const asModules = 'color|i18n-js|make-plural|uuid|stemmer|diff|p-limit|yocto-queue|';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app'],
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['\\.node\\.test\\.js$', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.js$`],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${asModules}`)),
    setupFilesAfterEnv: ['<rootDir>/app/testing/setup.js'],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
