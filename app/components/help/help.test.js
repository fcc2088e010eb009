import { act, fireEvent, screen } from '@testing-library/react-native';
import { http } from '../../api/http';
import { renderApp, setUpDevice } from '../../testing';

const QUIET = /^If things feel heavier/;
const MESSAGE = 'You don’t have to carry this alone';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

let sent;
let result;
beforeEach(() => {
  sent = [];
  result = { crisis: false };
  http.defaults.adapter = async ({ url, data }) => {
    if (url.endsWith('/organize')) sent.push(JSON.parse(data));
    return { status: 200, data: { result: { tier: 'free', engine: 'built-in', ...result }, creditsLeft: 5 } };
  };
  return setUpDevice();
});

async function review(text, button) {
  await renderApp('/review');
  await act(async () => fireEvent.changeText(screen.getByLabelText('What to improve'), text));
  await press(button);
}

test('an unclear sign brings the quiet offer and no message, and the offer opens the help lines', async () => {
  await review('Gave my old books away. Maths was fine. Sorry for everything.', 'Save');
  expect(screen.queryByText(MESSAGE)).toBeNull();
  await press(QUIET);
  expect(screen.getByText('findahelpline.com')).toBeTruthy();
});

test('the server’s second opinion brings the quiet offer', async () => {
  result.concern = true;
  await review('Maths was fine', /^Organize with AI/);
  expect(await screen.findByRole('button', { name: QUIET })).toBeTruthy();
});

test('after "I’m OK" the request goes ahead, and the quiet offer stays', async () => {
  await review('I want to die', /^Organize with AI/);
  expect(await screen.findByText(MESSAGE)).toBeTruthy();
  expect(sent).toEqual([]);
  await press('I’m OK');
  await press(/^Organize with AI/);
  expect(sent).toMatchObject([{ improve: 'I want to die', saidOk: true }]);
  expect(screen.queryByText(MESSAGE)).toBeNull();
  expect(screen.getByRole('button', { name: QUIET })).toBeTruthy();
});
