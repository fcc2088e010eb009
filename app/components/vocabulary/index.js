export { addCorrectionCard, removeCorrectionCard } from './correctionCards';
export { useCards } from './useCards';
