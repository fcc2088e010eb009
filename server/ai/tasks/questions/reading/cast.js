// The passages are English whatever the app's language. Every name in them is made up.

export const WRITERS = ['Maya Chen', 'Kenji Sato', 'Lucia Moreno', 'Omar Hassan', 'Emma Novak', 'Daniel Park'];
export const PLACES = ['Riverside', 'Maple Hill', 'Northgate', 'Lakeview', 'Westbrook'];
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
export const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six'];

const OTHER_PURPOSES = [
  'To ask for a refund',
  'To apply for a job',
  'To report a lost item',
  'To cancel a booking',
  'To complain about a delay',
  'To give a new address',
];

export const dollars = (amount) => `$${amount}`;

export const email = ({ writer, subject, lines }) => ({
  title: `Email: ${subject}`,
  body: `Hello,\n\n${lines.join(' ')}\n\nBest regards,\n${writer}`,
});

/** Why the email was written, which its `request` says in so many words. */
export const purposeQuestion = (dice, { writer, request, purpose }) => ({
  level: 2,
  key: 'purpose',
  values: { writer, request },
  answer: purpose,
  wrong: dice.shuffle(OTHER_PURPOSES),
});
