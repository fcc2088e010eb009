export { AddSessionScreen } from './AddSessionScreen';
export { DurationField } from './DurationField';
export { SessionFields } from './SessionFields';
export { SessionRow } from './SessionRow';
export { SessionScreen } from './SessionScreen';
export { SessionsScreen } from './SessionsScreen';
export { TitleScreen } from './TitleScreen';
export { useSessionForm } from './useSessionForm';
