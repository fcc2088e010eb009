const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's async-storage stops at 6 MB unless told otherwise. This is a ceiling: it takes only the space it uses. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '2048' }] };
  });
