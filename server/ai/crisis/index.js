import { gravest } from '#domain/journal/concern.js';
import { concernOf } from '#domain/journal/crisis.js';

/** The level of concern in a student's texts. */
export const secondOpinion = async (texts) => gravest(texts.map(concernOf));
