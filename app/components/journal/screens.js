export default [
  {
    path: '/companion',
    title: 'journal.title',
    search: 'journal',
    load: () => require('./JournalScreen').JournalScreen,
  },
  {
    path: '/companion/entries/:id',
    title: 'journal.edit',
    records: { id: 'mood' },
    load: () => require('./EntryScreen').EntryScreen,
  },
  {
    path: '/companion/looking-back',
    title: 'journal.back.title',
    search: 'lookingBack',
    load: () => require('./lookingBack/LookingBackScreen').LookingBackScreen,
  },
];
