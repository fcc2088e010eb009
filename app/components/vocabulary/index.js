export { CardScreen } from './CardScreen';
export { addCorrectionCard, removeCorrectionCard } from './correctionCards';
export { DeckFormScreen } from './DeckFormScreen';
export { DeckScreen } from './DeckScreen';
export { DecksScreen } from './DecksScreen';
export { PasteScreen } from './PasteScreen';
export { ReviewScreen } from './ReviewScreen';
