import range from 'lodash/range.js';
import { numberOptions } from '../numbers.js';
import { dollars, email, NUMBER_WORDS, PLACES, purposeQuestion, WEEKDAYS, WRITERS } from './cast.js';

const SETTINGS = {
  school: {
    venue: 'Youth Center',
    titles: ['Photography', 'Creative Writing', 'Robotics', 'Drama', 'Cooking', 'Pottery', 'Guitar'],
    company: 'classmates',
  },
  work: {
    venue: 'Business Center',
    titles: ['Public Speaking', 'Negotiation', 'Bookkeeping', 'Web Design', 'Time Management', 'Marketing'],
    company: 'colleagues',
  },
};

/** A list of classes, and an email from someone who is free on only one evening. */
export function classes(dice, setting) {
  const { venue, titles, company } = SETTINGS[setting];
  const [rooms, fees, names] = [dice.some(range(101, 130), 5), dice.some(range(20, 65, 5), 5), dice.some(titles, 5)];
  const rows = WEEKDAYS.map((day, at) => ({ day, title: names[at], room: `Room ${rooms[at]}`, fee: fees[at] }));
  const [chosen, other] = dice.some(rows, 2);
  const [writer, people, discount] = [dice.pick(WRITERS), dice.between(3, 5), dice.pick([3, 4, 5, 8])];
  const request = `I would like to reserve ${NUMBER_WORDS[people]} places in one of your evening classes.`;
  const each = chosen.fee - discount;

  const notice = {
    title: `Notice: ${dice.pick(PLACES)} ${venue} evening classes`,
    body: [
      'Join us next week for these one-evening classes. All of them begin at 6:30 p.m.\n',
      ...rows.map(({ day, title, room, fee }) => `${day}: ${title}, ${room}, $${fee}`),
      `\nFees are per person. Members receive $${discount} off each place. To reserve a place, please email us.`,
    ].join('\n'),
  };
  const lines = [
    request,
    `My ${company} and I are interested in all of them, but ${chosen.day} is the only evening when we are free.`,
    'We are all members of the center. Could you tell me how much we should pay?',
  ];

  const column = (name) => dice.shuffle(rows.map((row) => row[name]));
  const values = { writer, ...chosen, people, discount, each };
  const slips = [chosen.fee * people, chosen.fee * people - discount, each];
  return {
    texts: [notice, email({ writer, subject: "Next week's classes", lines })],
    questions: [
      { level: 1, key: 'classDay', values: other, answer: other.day, wrong: column('day') },
      purposeQuestion(dice, { writer, request, purpose: 'To sign up for a class' }),
      { level: 3, key: 'classChosen', values, answer: chosen.title, wrong: column('title') },
      { level: 4, key: 'classRoom', values, answer: chosen.room, wrong: column('room') },
      { level: 5, key: 'classCost', values, ...numberOptions(dice, each * people, slips, { step: 5, write: dollars }) },
    ],
  };
}
