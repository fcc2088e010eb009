import { act, fireEvent, screen } from '@testing-library/react-native';
import { reviewId } from '#domain/reviews/day.js';
import { http } from '../../api/http';
import { lockJournal, setPin } from '../../stores/pin';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

const DATE = '2026-03-02';
const LINK = `/review?date=${DATE}`;
const stored = () => records.get(reviewId(DATE))?.data;

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const showing = (text) => screen.queryByText(text) ?? screen.queryByDisplayValue(text);

let posts;
beforeEach(() => {
  posts = [];
  http.defaults.adapter = async ({ method, url }) => {
    if (method === 'post') posts.push(url);
    return { status: 200, data: { result: { tier: 'free', engine: 'built-in' }, creditsLeft: 5 } };
  };
  return setUpDevice();
});

async function open() {
  await renderApp(LINK);
  await screen.findByText('5 credits left');
}

test('each day keeps its own draft, and text past the limit is kept and not saved', async () => {
  await open();
  await type('What went well', 'あ'.repeat(2001));
  await press('Save');
  expect(stored()).toBeUndefined();
  await press('Previous day');
  expect(screen.getByLabelText('What went well').props.value).toBe('');
  await press('Next day');
  expect(screen.getByLabelText('What went well').props.value).toHaveLength(2001);
});

test('organizing a review that suggests crisis saves it, shows the message and asks no AI', async () => {
  await open();
  await type('What to improve', 'I want to die');
  await press('Organize with AI · 1 credit');
  expect(await screen.findByText('findahelpline.com')).toBeTruthy();
  expect([stored().improve, posts]).toEqual(['I want to die', []]);
});

test.each([LINK, '/review/past', `/review/day?date=${DATE}`])(
  'while the journal is locked, %s shows no review',
  async (link) => {
    await records.save({ type: 'review', id: reviewId(DATE), data: { date: DATE, wentWell: 'Private words' } });
    await renderApp(link);
    expect(showing('Private words')).toBeTruthy();
    await act(() => setPin('2580'));
    await act(async () => lockJournal());
    expect(showing('Private words')).toBeNull();
  },
);

const saveReview = (data) => records.save({ type: 'review', id: reviewId(DATE), data: { date: DATE, ...data } });

test('saving a review that was emptied deletes it, and Undo brings its words back', async () => {
  await saveReview({ wentWell: 'Read a chapter' });
  await open();
  await type('What went well', ' ');
  await press('Save');
  expect(stored()).toBeUndefined();
  await press('Undo');
  expect(showing('Read a chapter')).toBeTruthy();
});

test('an empty review is listed only for its summary', async () => {
  await saveReview({ wentWell: '', improve: '', mood: null });
  await renderApp('/review/past');
  expect(showing('No reviews yet')).toBeTruthy();
  const data = { sourceId: reviewId(DATE), createdAt: '2026-03-02T20:00:00Z', done: ['Math: Vectors'] };
  await act(() => records.save({ type: 'reviewSummary', data }));
  expect(showing('Math: Vectors')).toBeTruthy();
});
