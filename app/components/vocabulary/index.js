export { addCorrectionCard, removeCorrectionCard } from './correctionCards';
export { NewPerDayField } from './NewPerDayField';
export { useCards } from './useCards';
