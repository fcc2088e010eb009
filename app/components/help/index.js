export { checkConcern, noteAnswer, saidOk, useConcern, useConcernCheck } from './concern';
export { CrisisSheet } from './CrisisSheet';
export { QuietOffer } from './QuietOffer';
