import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PASTED_ROWS, readPastedCards } from './paste.js';

const pairs = (text) => readPastedCards(text).cards.map(({ term, meaning }) => `${term}=${meaning}`);

test('reads rows split by a tab, a comma or a Japanese comma', () => {
  assert.deepEqual(pairs('run\tto jog, to manage, to flow'), ['run=to jog, to manage, to flow']);
  assert.deepEqual(pairs('\uFEFFrun, to jog, to manage\r\n\r\ncat,猫\r\n'), ['run=to jog, to manage', 'cat=猫']);
  assert.deepEqual(pairs('run、走る、経営する'), ['run=走る、経営する']);
  assert.deepEqual(pairs('"well, well","おや"\n007,0'), ['well, well=おや', '007=0']);
});

test('names the rows that lack a side, are too long or leave a quote open', () => {
  const { cards, badRows } = readPastedCards(`a,1\n\nlonely\n,2\n${'x'.repeat(301)},3\nb,"open\nc,4`);
  assert.deepEqual(cards, [{ term: 'a', meaning: '1' }]);
  assert.deepEqual(badRows, [3, 4, 5, 6]);
});

test('nothing gives nothing, and too many rows are refused whole', () => {
  assert.deepEqual(readPastedCards(' \n'), { cards: [], badRows: [], tooMany: false });
  assert.equal(readPastedCards('a,b\n'.repeat(MAX_PASTED_ROWS)).cards.length, MAX_PASTED_ROWS);
  assert.equal(readPastedCards('a,b\n'.repeat(MAX_PASTED_ROWS + 1)).tooMany, true);
});
