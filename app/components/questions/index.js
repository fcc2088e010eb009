export { QuestionSetScreen } from './QuestionSetScreen';
export { QuestionsScreen } from './QuestionsScreen';
