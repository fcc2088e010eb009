export { EssayScreen } from './editor/EssayScreen';
export { PromptsScreen } from './editor/PromptsScreen';
export { GradeScreen } from './history/GradeScreen';
export { HistoryScreen } from './history/HistoryScreen';
