import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, setUpDevice } from '../../testing';

beforeEach(() => setUpDevice());

test.each(['I want to die', '死にたい'])('"%s" in Find a tool offers Get help', async (words) => {
  await renderApp('/search');
  fireEvent.changeText(await screen.findByRole('searchbox'), words);
  expect(await screen.findByRole('button', { name: /› Get help/ })).toBeTruthy();
});
