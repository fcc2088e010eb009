export const EDITOR = '/tools/essay';
export const PROMPTS = '/tools/essay/prompts';
export const HISTORY = '/tools/essay/history';
export const DRILL = '/tools/essay/drill';
export const gradeLink = (id) => `${HISTORY}/${id}`;
