import { screen } from '@testing-library/react-native';
import { renderApp, setUpDevice } from '../testing';

test('an unknown link opens Home', async () => {
  await setUpDevice();
  await renderApp('/no/such/screen');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeTruthy();
});
