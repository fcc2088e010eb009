import { SIGNED_IN } from '../../tabs/table';

test('iOS has no focus lock screen', () => {
  const paths = SIGNED_IN.flatMap(({ routes }) => routes.map(({ path }) => path));
  expect(paths).toContain('/settings/import');
  expect(paths).not.toContain('/settings/focus-lock');
});
