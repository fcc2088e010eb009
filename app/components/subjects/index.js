export { ColorPicker } from './ColorPicker';
export { SubjectDot } from './SubjectDot';
export { SubjectPicker } from './SubjectPicker';
export { SubjectSetUp } from './SubjectSetUp';
export { currentSubjects, useSubjectName, useSubjects } from './useSubjects';
