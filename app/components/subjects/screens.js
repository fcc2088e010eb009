export default [
  {
    path: '/settings/subjects',
    title: 'subjects.title',
    search: 'subjects',
    load: () => require('./SubjectsScreen').SubjectsScreen,
  },
  {
    path: '/settings/subjects/:id',
    title: 'subjects.subject',
    records: { id: 'subject' },
    load: () => require('./SubjectScreen').SubjectScreen,
  },
];
