import { tabsOn } from '../../tabs/table';

test('iOS has no focus lock screen', () => {
  const paths = tabsOn('ios').flatMap(({ screens }) => screens.map(({ path }) => path));
  expect(paths).toContain('/settings/import');
  expect(paths).not.toContain('/settings/focus-lock');
});
