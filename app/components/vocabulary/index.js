export { addCorrectionCard, removeCorrectionCard } from './correctionCards';
