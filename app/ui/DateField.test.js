import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DateField, TimeField } from '.';
import { UiProvider } from './UiProvider';

function pick(Picker, value, date) {
  const onChange = jest.fn();
  render(
    <SafeAreaProvider>
      <UiProvider>
        <Picker label="When" value={value} onChange={onChange} />
      </UiProvider>
    </SafeAreaProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: /When/ }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  return onChange.mock.calls;
}

test('the date picker answers with a local day', () =>
  expect(pick(DateField, '2027-01-06', new Date(2027, 0, 2, 23, 50))).toEqual([['2027-01-02']]));

test('the time picker answers with a local time', () =>
  expect(pick(TimeField, '10:00', new Date(2027, 0, 2, 7, 5))).toEqual([['07:05']]));
