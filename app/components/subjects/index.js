export { ColorPicker } from './ColorPicker';
export { SubjectDot, SubjectPicker } from './SubjectPicker';
export { SubjectSetUp } from './SubjectSetUp';
export { currentSubjects, useSubjectName, useSubjects } from './useSubjects';
