/** What the crisis check makes of a text, mildest first. "unclear" brings a quiet offer of help, and "clear" the message. */
const LEVELS = ['none', 'unclear', 'clear'];

export const gravest = (levels) => LEVELS.findLast((level) => levels.includes(level)) ?? 'none';

/** Once the student has read the message and said "I'm OK", they can go on, and the quiet offer stays. */
export const afterSayingOk = (level) => (level === 'clear' ? 'unclear' : level);
