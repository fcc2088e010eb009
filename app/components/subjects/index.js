export { SubjectDot } from './SubjectDot';
export { SubjectPicker } from './SubjectPicker';
export { SubjectScreen } from './SubjectScreen';
export { SubjectSetUp } from './SubjectSetUp';
export { SubjectsScreen } from './SubjectsScreen';
export { currentSubjects, useSubjectName, useSubjects } from './useSubjects';
