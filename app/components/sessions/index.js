export { DurationField } from './DurationField';
export { SessionFields, usualBookId } from './SessionFields';
export { SessionRow } from './SessionRow';
export { useSessionForm } from './useSessionForm';
