import { SubjectScreen, SubjectsScreen } from '../../components/subjects';

export default [
  { path: '/settings/subjects', title: 'subjects.title', screen: SubjectsScreen },
  { path: '/settings/subjects/:id', title: 'subjects.subject', screen: SubjectScreen },
];
