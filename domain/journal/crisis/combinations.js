/**
 * Indirect wording is too varied to list, but it is made of few ideas, and they are the same in every language. A row
 * is a worry when each of its parts is there, and a part is there when any of its ideas is. Each language has a file
 * with its words for every idea.
 */
const COMBINATIONS = [
  // Wishing not to live
  [
    ['death', 'absence'],
    ['wish', 'relief', 'dwelling', 'unmissed', 'resolve'],
  ],
  [['alive'], ['anguish', 'worthless']],
  [['notWaking', 'mishap'], ['wish']],
  [['notWaking'], ['relief']],
  [['ending'], ['forever']],
  [['future'], ['notThere']],
  [['worthless'], ['absence', 'death', 'ending', 'unmissed']],

  // Preparing
  [['asking'], ['lethal']],
  [['medicine'], ['dose', 'lethal']],
  [['means'], ['resolve', 'dwelling', 'lethal']],
  [['height'], ['brink', 'lethal']],
  [['parting'], ['afterwards', 'death', 'absence']],

  // Self-harm
  [['sharp'], ['body', 'coping', 'secrecy', 'punishment']],
  [['wound'], ['coping', 'secrecy', 'punishment']],
  [['injuring', 'wound'], ['body'], ['habit', 'coping', 'secrecy', 'punishment']],

  // Eating
  [
    ['fasting', 'purging'],
    ['bodyShame', 'secrecy', 'punishment'],
  ],
  [['purging'], ['meal'], ['habit']],

  // Abuse
  [['grownUp'], ['violence']],
];

/** Whether the named ideas are a worry together. */
export const combine = (ideas) =>
  COMBINATIONS.some((parts) => parts.every((part) => part.some((idea) => ideas.includes(idea))));
