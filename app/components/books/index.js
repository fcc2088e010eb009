export { BookPicker } from './BookPicker';
export { BookProgress, usePlace } from './BookProgress';
export { coverOf } from './Cover';
export { useBookForm } from './useBookForm';
export { currentShelf, useShelf } from './useShelf';
