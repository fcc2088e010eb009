export { QuestionSetScreen } from './QuestionSetScreen';
export { QuestionsScreen } from './QuestionsScreen';
export { SavedSetsScreen } from './SavedSetsScreen';
