import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField, TimeField } from '.';

function pick(Picker, value, date) {
  const onChange = jest.fn();
  render(<Picker label="When" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /When/ }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  return onChange.mock.calls;
}

test("the platform's pickers answer with a local day or time", () => {
  expect(pick(DateField, '2027-01-06', new Date(2027, 0, 2, 23, 50))).toEqual([['2027-01-02']]);
  expect(pick(TimeField, '10:00', new Date(2027, 0, 2, 7, 5))).toEqual([['07:05']]);
});
