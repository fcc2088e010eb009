import { dayOf, daysBetween } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';
import { addCorrectionCard, removeCorrectionCard } from '.';

const deck = { type: 'deck', id: derivedId('deck'), data: { name: 'Words', language: 'English' } };
const card = (term, data) => ({
  type: 'card',
  id: derivedId(term),
  data: { ...newCard(deck.id, { term, meaning: `meaning of ${term}` }, 0), ...data },
});
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('review answers each due card once, and leaves the others alone', async () => {
  const later = card('later', { dueAt: '2999-01-01T00:00:00.000Z' });
  await setUpDevice({ records: [deck, card('gentle', { intervalDays: 10 }), later] });
  await renderApp('/vocabulary/review');
  await press('Show answer');
  await press('Good, 25 days');
  await screen.findByText('No more cards for today');
  expect(daysBetween(dayOf(Date.now()), dayOf(records.get(derivedId('gentle')).data.dueAt))).toBe(25);
  expect(records.get(later.id).data).toEqual(later.data);
});

test('editing a card keeps its schedule, and too many lines are an error beside their field', async () => {
  const seen = card('gentle', { intervalDays: 10, ease: 1.9 });
  await setUpDevice({ records: [deck, seen] });
  await renderApp(`/vocabulary/${deck.id}/cards/${seen.id}`);
  fireEvent.changeText(screen.getByLabelText('Examples'), 'A line.\n'.repeat(21));
  await press('Save');
  await screen.findByText('Use at most 20 lines of 1000 characters each.');

  fireEvent.changeText(screen.getByLabelText('Examples'), ' A gentle voice. \n');
  await press('Save');
  await waitFor(() => expect(records.get(seen.id).data).toMatchObject({ ...seen.data, examples: ['A gentle voice.'] }));
});

test('with storage full, pasting says so and keeps the text', async () => {
  const disk = await setUpDevice({ records: [deck] });
  await renderApp(`/vocabulary/${deck.id}/paste`);
  fireEvent.changeText(screen.getByLabelText('Terms and meanings'), 'cat, 猫');
  disk.writesLeft = 0;
  await press('Add 1 card');
  await screen.findByText(/^Could not save/);
  expect(screen.getByDisplayValue('cat, 猫')).toBeTruthy();
  expect(records.list('card')).toEqual([]);
});

test('starred corrections share one deck, which comes back after it was deleted', async () => {
  await setUpDevice();
  const correction = { before: 'I ', quote: 'has', after: ' a pen.', replacement: 'have', reason: 'Agreement.' };
  for (const id of ['first', 'second', 'first']) await addCorrectionCard({ ...correction, id });
  expect(records.list('deck').map(({ data }) => data.name)).toEqual(['Essay corrections']);
  expect(records.list('card').map(({ data }) => data.term)).toEqual(['I has a pen.', 'I has a pen.']);

  await removeCorrectionCard('second');
  expect(records.list('card')).toHaveLength(1);
  await records.remove(records.list('deck')[0].id);
  expect(records.list('card')).toEqual([]);
  await addCorrectionCard({ ...correction, id: 'first' });
  expect(records.list('card')[0].data.deckId).toBe(records.list('deck')[0].id);
});
