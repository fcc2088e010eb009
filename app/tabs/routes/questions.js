import { QuestionSetScreen, QuestionsScreen } from '../../components/questions';

export default [
  { path: '/tools/questions', title: 'questions.title', screen: QuestionsScreen },
  { path: '/tools/questions/:id', title: 'questions.title', screen: QuestionSetScreen },
];
