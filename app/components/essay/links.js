export const EDITOR = '/tools/essay';
export const PROMPTS = '/tools/essay/prompts';
export const HISTORY = '/tools/essay/history';
export const gradeLink = (id) => `${HISTORY}/${id}`;
