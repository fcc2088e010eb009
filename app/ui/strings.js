const files = require.context('../../assets/locales', false, /\.json$/);

export const stringsOf = (language) => files(`./${language}.json`);
