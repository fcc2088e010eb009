export { DurationField } from './DurationField';
export { SessionFields } from './SessionFields';
export { SessionRow } from './SessionRow';
export { useSessionForm } from './useSessionForm';
