import range from 'lodash/range.js';
import { numberOptions } from '../numbers.js';
import { dollars, email, NUMBER_WORDS, PLACES, purposeQuestion, WRITERS } from './cast.js';

const SETTINGS = {
  school: {
    shop: 'School Supplies',
    goods: ['Dictionaries', 'Calculators', 'Backpacks', 'Paint sets', 'Atlases', 'Headphones'],
    use: 'our study club',
  },
  work: {
    shop: 'Office Supplies',
    goods: ['Desk lamps', 'Keyboards', 'Whiteboards', 'File boxes', 'Headsets', 'Wall clocks'],
    use: 'our new office',
  },
};

/** A price list with delivery terms, and an email that orders from it. */
export function order(dice, setting) {
  const { shop, goods, use } = SETTINGS[setting];
  const prices = dice.some(range(12, 40, 2), 5);
  const rows = dice.some(goods, 5).map((name, at) => ({ name, item: name.toLowerCase(), price: prices[at] }));
  const [chosen, other] = dice.some(rows, 2);
  const [writer, quantity, month] = [dice.pick(WRITERS), dice.between(3, 6), dice.pick(['March', 'June', 'October'])];
  const [fee, freeFrom, wait, today] = [
    dice.between(5, 9),
    dice.pick([75, 100, 125]),
    dice.between(3, 6),
    dice.between(4, 18),
  ];
  const request = `I would like to order ${NUMBER_WORDS[quantity]} ${chosen.item} for ${use}.`;
  const subtotal = chosen.price * quantity;
  const isFree = subtotal >= freeFrom;

  const notice = {
    title: `Notice: ${dice.pick(PLACES)} ${shop} sale`,
    body: [
      `These prices apply throughout ${month} and include tax.\n`,
      ...rows.map(({ name, price }) => `${name}: $${price} each`),
      `\nDelivery costs $${fee}, but it is free for orders of $${freeFrom} or more.`,
      `Goods arrive ${NUMBER_WORDS[wait]} days after the day of the order, including weekends.`,
    ].join('\n'),
  };
  const lines = [
    'I saw the notice about your sale.',
    request,
    `Please accept this as our order today, ${month} ${today}. We cannot visit the store, so we will need delivery.`,
  ];

  const values = { writer, ...chosen, quantity, subtotal, fee, freeFrom, wait, ordered: `${month} ${today}` };
  const money = (answer, slips) => numberOptions(dice, answer, slips, { step: 4, write: dollars });
  const date = { write: (day) => `${month} ${day}` };
  return {
    texts: [notice, email({ writer, subject: 'Your sale', lines })],
    questions: [
      { level: 1, key: 'orderPrice', values: other, ...money(other.price, dice.shuffle(prices)) },
      purposeQuestion(dice, { writer, request, purpose: 'To buy some goods' }),
      { level: 3, key: 'orderSubtotal', values, ...money(subtotal, [other.price * quantity, subtotal + fee]) },
      { level: 4, key: 'orderArrival', values, ...numberOptions(dice, today + wait, [today, today + quantity], date) },
      {
        level: 5,
        key: isFree ? 'orderTotalFree' : 'orderTotalPaid',
        values,
        ...money(isFree ? subtotal : subtotal + fee, [subtotal, subtotal + fee, subtotal + fee * quantity]),
      },
    ],
  };
}
