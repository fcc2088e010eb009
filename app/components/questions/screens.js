export default [
  {
    path: '/tools/questions',
    title: 'questions.title',
    search: 'questions',
    load: () => require('./QuestionsScreen').QuestionsScreen,
  },
  {
    path: '/tools/questions/saved',
    title: 'questions.saved',
    search: 'savedSets',
    load: () => require('./SavedSetsScreen').SavedSetsScreen,
  },
  {
    path: '/tools/questions/:id',
    title: 'questions.title',
    records: { id: 'questionSet' },
    load: () => require('./QuestionSetScreen').QuestionSetScreen,
  },
];
