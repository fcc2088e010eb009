import { EntryScreen, JournalScreen, LookingBackScreen } from '../../components/journal';

export default [
  { path: '/companion', title: 'journal.title', screen: JournalScreen },
  { path: '/companion/entries/:id', title: 'journal.edit', screen: EntryScreen },
  { path: '/companion/looking-back', title: 'journal.back.title', screen: LookingBackScreen },
];
