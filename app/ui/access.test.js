import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button, Notice, Sheet, Text } from '.';
import { TextScale } from './layout';
import { UiProvider } from './UiProvider';

const inApp = (children) => (
  <SafeAreaProvider>
    <UiProvider>{children}</UiProvider>
  </SafeAreaProvider>
);

test('a screen reader is told of a status as it changes, and of a notice', () => {
  const said = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear().mock.calls;
  render(<Text role="status">Grading</Text>);
  screen.rerender(<Text role="status">Graded</Text>);
  screen.rerender(<Text>Plain words</Text>);
  screen.rerender(<Notice tone="error" message="Try again" />);
  expect(said.map(([words]) => words)).toEqual(['Grading', 'Graded', 'Try again']);
});

test('what lies behind a dialog is hidden from TalkBack too, until the dialog closes', () => {
  const page = (open) => inApp([<Text key="page">Behind</Text>, open && <Sheet key="sheet" title="In front" />]);
  const isHidden = (node) => Boolean(node) && (node.props['aria-hidden'] === true || isHidden(node.parent));
  render(page(true));
  const texts = ['Behind', 'In front'].map((words) => screen.getByText(words, { includeHiddenElements: true }));
  expect(texts.map(isHidden)).toEqual([true, false]);
  screen.rerender(page(false));
  expect(screen.getByText('Behind')).toBeTruthy();
});

test('at 50% only reading text is half its size', () => {
  render(
    <TextScale value={0.5}>
      <Text>Reading</Text>
      <Text variant="caption">Caption</Text>
      <Button kind="plain" label="Button" onPress={jest.fn()} />
    </TextScale>,
  );
  for (const [words, fontSize] of Object.entries({ Reading: 8.5, Caption: 11, Button: 12 }))
    expect(screen.getByText(words)).toHaveStyle({ fontSize });
});
