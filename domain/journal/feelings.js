export const PLEASANT_FEELINGS = ['happy', 'calm', 'satisfied', 'proud', 'excited', 'relieved', 'grateful', 'hopeful'];

export const HARD_FEELINGS = [
  'anxious',
  'tired',
  'frustrated',
  'overwhelmed',
  'sad',
  'lonely',
  'confused',
  'unmotivated',
  'bored',
  'angry',
  'afraid',
  'ashamed',
  'jealous',
];

/** Every feeling that a student can pick and a reflection can name, in the order in which a picker offers them. */
export const FEELINGS = [...PLEASANT_FEELINGS, ...HARD_FEELINGS];

export const isPleasant = (feeling) => PLEASANT_FEELINGS.includes(feeling);

export const isHard = (feeling) => HARD_FEELINGS.includes(feeling);
