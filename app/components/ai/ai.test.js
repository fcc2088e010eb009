import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { http } from '../../api/http';
import { haptics } from '../../device/haptics';
import { rewardedAd } from '../../device/rewardedAd';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

const QUOTA = {
  tier: 'free',
  limit: 5,
  renewsOn: '2026-04-01',
  ads: true,
  adsLeftToday: 5,
  engine: 'built-in',
  offer: {},
};
const REPORT = {
  type: 'weeklyReport',
  id: '3f0c1d52-7a41-4e0b-8a55-2d1b7c9e6f10',
  updatedAt: '2026-03-09T00:00:00.000Z',
  data: { weekStart: '2026-03-02', body: 'A calm week.', createdAt: '2026-03-09T00:00:00.000Z', engine: 'model' },
};

let posts;

/** Stands in for the network below axios. `replies` answer the POSTs in turn: a body, an axios error code, or a function. */
async function open(link, { creditsLeft = 5, quota, models, replies = [] } = {}) {
  posts = [];
  http.defaults.adapter = async (config) => {
    if (config.url === '/ai/models') return { status: 200, data: { result: models ?? {} } };
    if (config.method === 'get') return { status: 200, data: { result: { ...QUOTA, ...quota }, creditsLeft } };
    posts.push(JSON.parse(config.data));
    const reply = replies.shift();
    if (typeof reply === 'string') throw new AxiosError('failed', reply, config);
    return { status: 200, data: typeof reply === 'function' ? await reply(config) : reply };
  };
  await setUpDevice();
  await renderApp(link);
  await screen.findAllByText(/credits? left/);
}

async function press(name) {
  const target = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(target));
}

afterEach(() => jest.restoreAllMocks());

test('when the app stops waiting, "Try again" sends the same id, and the result is stored', async () => {
  const [error, success] = [jest.spyOn(haptics, 'error'), jest.spyOn(haptics, 'success')];
  await open('/tools/weekly-report', {
    replies: ['ETIMEDOUT', { result: REPORT.data, record: REPORT, creditsLeft: 4 }],
  });
  await press('Generate · 1 credit');
  await screen.findByText(/That took too long/);
  expect(screen.getByText('5 credits left')).toBeTruthy();
  await press('Try again · 1 credit');

  await screen.findByText('A calm week.');
  expect(screen.getByText(/^For study support and self-reflection only/)).toBeTruthy();
  expect(posts[1].requestId).toBe(posts[0].requestId);
  expect(records.get(REPORT.id).data).toEqual(REPORT.data);
  expect([error.mock.calls.length, success.mock.calls.length]).toEqual([1, 1]);
});

test('a request that has to wait shows its place, and is sent again with no further press', async () => {
  let isWaiting = true;
  const replies = [inLine];
  async function inLine(config) {
    await new Promise((resolve) => setTimeout(resolve, 50));
    if (!isWaiting) return { result: REPORT.data, record: REPORT, creditsLeft: 4 };
    replies.push(inLine);
    throw new AxiosError('busy', 'ERR_BAD_RESPONSE', config, {}, { data: { error: { code: 'busy', place: 7 } } });
  }
  await open('/tools/weekly-report', { replies });
  await press('Generate · 1 credit');
  await screen.findByText('You are number 7 in line.');
  isWaiting = false;
  await screen.findByText('A calm week.');
  expect(new Set(posts.map(({ requestId }) => requestId)).size).toBe(1);
});

test('the download of the models shows beside the balance', async () => {
  await open('/tools', { models: { small: { state: 'loading', percent: 42 }, large: { state: 'loading' } } });
  await screen.findByText(/downloading its AI models: 42%/);
});

test('once the small models are ready, the download of the next one shows', async () => {
  const models = { small: { state: 'ready' }, nuance: { state: 'loading', percent: 7 }, large: { state: 'loading' } };
  await open('/tools', { models });
  await screen.findByText(/reads journal entries more closely: 7%/);
});

test('a different input after a failure gets a new id', async () => {
  await open('/tools/weekly-report', { replies: ['ERR_NETWORK', 'ERR_NETWORK'] });
  await press('Generate · 1 credit');
  await screen.findByText(/could not be reached/);
  await press('Previous week');
  await press('Generate · 1 credit');
  await screen.findByText(/could not be reached/);
  expect(posts[1].requestId).not.toBe(posts[0].requestId);
});

test('an unfinished ad claims nothing, and a lost claim is sent again without another ad', async () => {
  const show = jest.spyOn(rewardedAd, 'show').mockResolvedValueOnce({ completed: false });
  await open('/tools', { creditsLeft: 0, replies: ['ERR_NETWORK', { result: QUOTA, creditsLeft: 1 }] });
  await press('Watch an ad for +1');
  await screen.findByText(/did not finish/);
  expect(posts).toEqual([]);

  await press('Watch an ad for +1');
  await screen.findByText(/could not be added/);
  await press('Watch an ad for +1');
  await screen.findByText('1 credit left');
  expect([show.mock.calls.length, posts[1].requestId]).toEqual([2, posts[0].requestId]);
});

test('a subscriber at 0 credits is told when more come, and offered nothing', async () => {
  await open('/tools', { creditsLeft: 0, quota: { tier: 'sub', limit: 200, ads: false, adsLeftToday: 0 } });
  expect(screen.getByText('You get 200 new credits on Apr 1.')).toBeTruthy();
  expect(screen.queryByText(/Watch an ad|See the subscription/)).toBeNull();
});
