import range from 'lodash/range.js';
import { numberOptions } from '../numbers.js';
import { dollars, email, NUMBER_WORDS, PLACES, purposeQuestion, WRITERS } from './cast.js';

const SETTINGS = {
  school: { stop: 'University', event: 'campus tour', hall: 'library' },
  work: { stop: 'Convention Center', event: 'sales conference', hall: 'main hall' },
};

const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')} a.m.`;

/** A bus timetable, and an email from someone who must be somewhere on time. */
export function shuttle(dice, setting) {
  const { stop, event, hall } = SETTINGS[setting];
  const [first, gap, ride] = [dice.between(42, 48) * 10, dice.pick([20, 30]), dice.between(4, 9) * 5];
  const departures = range(5).map((at) => first + at * gap);
  const [bus, walk] = [departures[dice.between(1, 3)], dice.pick([10, 15])];
  // Fewer spare minutes than the gap between buses, so the next bus is too late.
  const start = bus + ride + walk + dice.pick([5, 10]);
  const [writer, people, fare] = [dice.pick(WRITERS), dice.between(2, 6), dice.between(4, 9)];
  const roundTrip = fare * 2 - dice.between(1, 3);
  const request = `I would like to book seats on the shuttle for ${NUMBER_WORDS[people]} people.`;

  const notice = {
    title: `Notice: ${dice.pick(PLACES)} Station to the ${stop}`,
    body: [
      'Morning shuttle buses leave the station at these times:\n',
      ...departures.map(clock),
      `\nThe ride takes ${ride} minutes. Tickets cost $${fare} one way or $${roundTrip} for a round trip.`,
      'Please book your seats by email.',
    ].join('\n'),
  };
  const lines = [
    request,
    `Our ${event} starts in the ${hall} at ${clock(start)}, and the walk there from the bus stop takes ${walk} minutes.`,
    'We want the latest bus that will get us there on time. We will also return by shuttle, on the cheapest tickets.',
  ];

  const times = { start: clock(start), bus: clock(bus), latest: clock(start - walk - ride) };
  const values = { writer, ride, walk, people, fare, roundTrip, ...times };
  const minutes = { step: 5, write: (count) => `${count} minutes` };
  const fares = [fare * people, fare * 2 * people, roundTrip];
  return {
    texts: [notice, email({ writer, subject: 'Shuttle bus', lines })],
    questions: [
      { level: 1, key: 'shuttleRide', values, ...numberOptions(dice, ride, [walk, gap], minutes) },
      purposeQuestion(dice, { writer, request, purpose: 'To arrange transportation' }),
      { level: 3, key: 'shuttleFare', values, ...numberOptions(dice, roundTrip * people, fares, { write: dollars }) },
      { level: 4, key: 'shuttleBus', values, answer: clock(bus), wrong: dice.shuffle(departures).map(clock) },
      {
        level: 5,
        key: 'shuttleArrival',
        values,
        ...numberOptions(dice, bus + ride + walk, [bus + ride, start], { step: 5, write: clock }),
      },
    ],
  };
}
