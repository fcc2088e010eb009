/** Feeling keys as one line of words. */
export const feelingWords = (t, feelings = []) => feelings.map((feeling) => t(`mood.feelings.${feeling}`)).join(' · ');

/** The name of a mood, or of the one nearest to an average. */
export const moodWord = (t, mood) => t(`mood.levels.${Math.round(mood)}`);

/** An average as "3" or "3.5". */
export const moodNumber = (mood) => String(Math.round(mood * 10) / 10);
