import { QuestionSetScreen, QuestionsScreen, SavedSetsScreen } from '../../components/questions';

export default [
  { path: '/tools/questions', title: 'questions.title', screen: QuestionsScreen },
  { path: '/tools/questions/saved', title: 'questions.saved', screen: SavedSetsScreen },
  { path: '/tools/questions/:id', title: 'questions.title', screen: QuestionSetScreen },
];
