export default [
  {
    path: '/tools/essay',
    title: 'essay.title',
    search: 'essay',
    load: () => require('./editor/EssayScreen').EssayScreen,
  },
  {
    path: '/tools/essay/prompts',
    title: 'essay.choosePrompt',
    load: () => require('./editor/PromptsScreen').PromptsScreen,
  },
  {
    path: '/tools/essay/drill',
    title: 'essay.drill.title',
    search: 'essayDrill',
    load: () => require('./drill/DrillScreen').DrillScreen,
  },
  {
    path: '/tools/essay/history',
    title: 'essay.history.title',
    search: 'essayHistory',
    load: () => require('./history/HistoryScreen').HistoryScreen,
  },
  {
    path: '/tools/essay/history/:id',
    title: 'essay.history.one',
    records: { id: 'essayGrade' },
    load: () => require('./history/GradeScreen').GradeScreen,
  },
];
