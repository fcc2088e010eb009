// Solves questions from what the student sees, in English, and shares no code with the engine that made them.
import { runInThisContext } from 'node:vm';

const asScript = (written) =>
  written
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('²', '**2')
    .replaceAll('$', '')
    .replaceAll('%', '/100')
    .replace(/([\d)])([xy(])/g, '$1*$2');

const compile = (written) => runInThisContext(`(x, y) => ${asScript(written)}`);
export const valueOf = (written) => compile(written)();
export const same = (a, b) => Math.abs(a - b) < 1e-9;

/** Whether every side of `a = b = c` has the same value, as a function of x and y. */
export function equation(line) {
  const sides = line.split('=').map(compile);
  return (x, y) => sides.every((side) => same(side(x, y), sides[0](x, y)));
}

const SPAN = Array.from({ length: 121 }, (_, at) => at - 60);
const numbersIn = (text) => text.match(/\d+/g).map(Number);

/** Every whole `[x, y]` that fits the equations under the stem's first line. */
export function solutions(stem) {
  const equations = stem.split('\n').slice(1).map(equation);
  const pairs = SPAN.flatMap((x) => (equations.length > 1 ? SPAN : [0]).map((y) => [x, y]));
  return pairs.filter(([x, y]) => equations.every((holds) => holds(x, y)));
}

function solveNumbers(stem) {
  if (stem.startsWith('Work this out')) return valueOf(stem.split('\n')[1]);
  if (stem.includes('larger solution')) return solutions(stem)[1][0];
  if (stem.includes('=')) return solutions(stem).length === 1 && solutions(stem)[0][stem.includes('y?') ? 1 : 0];
  const [a, b, c] = numbersIn(stem);
  return stem.includes('% of') ? (a / 100) * b : a * (1 + b / 100) * (1 - c / 100);
}

function solveChart(stem, { points }) {
  const values = points.map(({ value }) => value);
  const labelsAt = (list, best) => points.filter((_, at) => list[at] === best(...list)).map(({ label }) => label);
  if (stem.includes('highest')) return labelsAt(values, Math.max).join();
  if (stem.includes('lowest')) return labelsAt(values, Math.min).join();
  const rises = values.map((value, at) => (at ? value - values[at - 1] : -Infinity));
  if (stem.includes('largest rise')) return labelsAt(rises, Math.max).join();
  const [a, b] = stem.match(/(?<=in |from |to )[A-Z]\w\w/g).map((name) => points.findIndex((p) => p.label === name));
  if (stem.includes('higher')) return values[a] - values[b];
  if (stem.includes('percentage')) return values[b] / values[a] - 1;
  return values.slice(a, b + 1).reduce((sum, value) => sum + value) / (b - a + 1);
}

const WORDS = { two: 2, three: 3, four: 4, five: 5, six: 6 };
const found = (text, pattern) => pattern.exec(text)[1];
const count = (text, pattern) => WORDS[found(text, pattern)] ?? Number(found(text, pattern));

function solveClasses(stem, notice, mail) {
  const rows = [...notice.matchAll(/(\w+day): (.+), (Room \d+), \$(\d+)/g)];
  if (stem.startsWith('On which day')) return rows.find((row) => stem.includes(`the ${row[2]} class`))[1];
  const [, , title, room, fee] = rows.find((row) => mail.includes(`${row[1]} is the only evening`));
  if (stem.startsWith('Which class')) return title;
  if (stem.includes('room')) return room;
  return (fee - count(notice, /\$(\d+) off/)) * count(mail, /reserve (\w+) places/);
}

function solveOrder(stem, notice, mail) {
  const rows = [...notice.matchAll(/(.+): \$(\d+) each/g)];
  const priceIn = (text) => Number(rows.find((row) => text.includes(row[1].toLowerCase()))[2]);
  if (stem.includes('cost each')) return priceIn(stem);
  const day = count(mail, /today, \w+ (\d+)/) + count(notice, /arrive (\w+) days/);
  if (stem.startsWith('When')) return `${found(mail, /today, (\w+)/)} ${day}`;
  const goods = priceIn(mail) * count(mail, /to order (\w+)/);
  if (stem.includes('leaving delivery') || goods >= count(notice, /\$(\d+) or more/)) return goods;
  return goods + count(notice, /Delivery costs \$(\d+)/);
}

function solveShuttle(stem, notice, mail) {
  const [ride, walk] = [count(notice, /takes (\d+)/), count(mail, /takes (\d+)/)];
  if (stem.startsWith('How long')) return `${ride} minutes`;
  const cheapest = Math.min(2 * count(notice, /\$(\d+) one way/), count(notice, /\$(\d+) for a round/));
  if (stem.includes('tickets')) return cheapest * count(mail, /for (\w+) people/);
  const timesIn = (text) => text.match(/\d+:\d\d/g).map((time) => numbersIn(time)[0] * 60 + numbersIn(time)[1]);
  const bus = Math.max(...timesIn(notice).filter((time) => time + ride + walk <= timesIn(mail)[0]));
  const time = new Date((stem.startsWith('Which bus') ? bus : bus + ride + walk) * 60000);
  return time.toLocaleTimeString('en-CA', { timeZone: 'UTC', timeStyle: 'short' }).replace(/\s/, ' ');
}

const SCENES = [
  [/reserve \w+ places/, 'To sign up for a class', solveClasses],
  [/like to order/, 'To buy some goods', solveOrder],
  [/book seats/, 'To arrange transportation', solveShuttle],
];

function solveTexts(stem, [notice, mail]) {
  const [, purpose, solve] = SCENES.find(([request]) => request.test(mail.body));
  return stem.startsWith('Why') ? purpose : solve(stem, notice.body, mail.body);
}

/** The options that are right. */
export function rightOptions({ stem, options, texts, chart }) {
  const solved = (texts && solveTexts(stem, texts)) ?? (chart && solveChart(stem, chart)) ?? solveNumbers(stem);
  return options.filter((option) => (typeof solved === 'number' ? same(valueOf(option), solved) : option === solved));
}
