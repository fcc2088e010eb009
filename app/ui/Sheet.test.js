import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { setUpDevice } from '../testing';
import { Field, Sheet } from '.';
import { UiProvider } from './UiProvider';

/** A phone's TextInput redraws at each key, and writes its `value` back if that is not what was typed. */
function WatchedField({ onChange, onDrawn, ...props }) {
  const input = useRef(null);
  const [keys, setKeys] = useState(0);
  useLayoutEffect(() => void (keys && onDrawn(input.current.props.value)), [keys, onDrawn]);
  return <Field ref={input} onChange={(text) => (setKeys(keys + 1), onChange(text))} {...props} />;
}

function NameSheet({ onDrawn, onClose }) {
  const [name, setName] = useState('');
  return (
    <Sheet title="New subject" onClose={onClose}>
      <WatchedField label="Name" value={name} onChange={setName} onDrawn={onDrawn} />
    </Sheet>
  );
}

beforeEach(() => setUpDevice());

test('a field in a sheet is never handed the text from before the last key', async () => {
  const drawn = [];
  render(<NameSheet onDrawn={(value) => drawn.push(value)} />, { wrapper: UiProvider });
  for (const text of ['す', 'すう', '数'])
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), text));
  expect(drawn).toEqual(['す', 'すう', '数']);
});

test('a tap beside a sheet closes it, and so does Back', () => {
  const [onClose, listen] = [jest.fn(), jest.spyOn(BackHandler, 'addEventListener')];
  render(<NameSheet onClose={onClose} />, { wrapper: UiProvider });
  fireEvent.press(screen.getByLabelText('Close'));
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(2);
});
