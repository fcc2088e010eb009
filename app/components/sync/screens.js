export default [
  {
    path: '/kept-texts',
    title: 'sync.kept.screen',
    search: 'keptTexts',
    load: () => require('./KeptTextsScreen').KeptTextsScreen,
  },
];
