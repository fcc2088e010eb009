import { EssayScreen, GradeScreen, HistoryScreen, PromptsScreen } from '../../components/essay';

export default [
  { path: '/tools/essay', title: 'essay.title', screen: EssayScreen },
  { path: '/tools/essay/prompts', title: 'essay.choosePrompt', screen: PromptsScreen },
  { path: '/tools/essay/history', title: 'essay.history.title', screen: HistoryScreen },
  { path: '/tools/essay/history/:id', title: 'essay.history.one', screen: GradeScreen },
];
