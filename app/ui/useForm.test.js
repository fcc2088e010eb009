import { RECORD_TYPES } from '#domain/records/index.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadDeviceValues } from '../stores/deviceValues';
import { setUpDevice } from '../testing';
import { Button, Field, useForm } from '.';
import { UiProvider } from './UiProvider';

function NameForm({ onSubmit }) {
  const form = useForm({ initialValues: { name: '' }, schema: RECORD_TYPES.subject.schema, draft: 'name', onSubmit });
  return (
    <>
      <Field label="Name" limit={30} {...form.field('name')} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

const open = (onSubmit) => render(<NameForm onSubmit={onSubmit} />, { wrapper: UiProvider });
const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Name'), text));
const save = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

beforeEach(() => setUpDevice());

test('a limit counts code points, and text past it is kept and refused', async () => {
  const onSubmit = jest.fn();
  open(onSubmit);
  await type('😀'.repeat(31));
  await save();
  expect(screen.getByText('Use at most 30 characters.')).toBeTruthy();
  expect(screen.getByText('31 / 30')).toBeTruthy();
  expect(onSubmit).not.toHaveBeenCalled();

  await type('😀'.repeat(30));
  await save();
  expect(onSubmit.mock.calls[0][0]).toEqual({ name: '😀'.repeat(30) });
});

test('a failed save is shown, and the draft outlives a kill until a save succeeds', async () => {
  open(() => Promise.reject(new Error('full')));
  await type('Math');
  await save();
  expect(screen.getByText(/Could not save/)).toBeTruthy();

  screen.unmount();
  await loadDeviceValues();
  open(jest.fn());
  expect(screen.getByDisplayValue('Math')).toBeTruthy();
  await save();

  screen.unmount();
  await loadDeviceValues();
  open(jest.fn());
  expect(screen.getByLabelText('Name').props.value).toBe('');
});
