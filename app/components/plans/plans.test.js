import { dayOf } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { records } from '../../stores/records';
import { renderApp, setUpDevice } from '../../testing';

const math = { type: 'subject', id: derivedId('math'), data: { name: 'Math' } };
const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('a plan needs a title and a subject, and a double tap on Save makes one plan', async () => {
  await setUpDevice({ records: [math] });
  await renderApp('/plans/new');
  save();
  expect(await screen.findAllByText('This is needed.')).toHaveLength(2);

  fireEvent.changeText(screen.getByLabelText('Title'), ' Algebra ');
  fireEvent.press(screen.getByRole('radio', { name: 'Math' }));
  fireEvent.changeText(screen.getByLabelText('Minutes per week'), '1h30');
  save();
  save();
  await screen.findByText('0 of 90 min');
  expect(records.list('plan')).toMatchObject([
    { data: { title: 'Algebra', subjectId: math.id, status: 'active', startDate: dayOf(Date.now()) } },
  ]);
});

test('a link to a plan that does not exist says so', async () => {
  await setUpDevice({ records: [math] });
  await renderApp(`/plans/${math.id}`);
  expect(screen.getByText('This plan is no longer here')).toBeTruthy();
});
