import { renderHook } from '@testing-library/react-native';
import { dayOf } from '#domain/dates.js';
import { useSpanName } from './useSpanName';

const year = dayOf(Date.now()).slice(0, 4);

test.each([
  [`${year}-03-02`, `${year}-03-08`, 'Mar 2 – Mar 8'],
  ['2020-12-21', '2020-12-27', 'Dec 21 – Dec 27, 2020'],
  ['2020-12-28', '2021-01-03', 'Dec 28, 2020 – Jan 3, 2021'],
])('%s to %s is named %s', async (from, to, name) => {
  const { result } = await renderHook(useSpanName);
  expect(result.current({ from, to })).toBe(name);
});
