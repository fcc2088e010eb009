import { indexSubjects } from '#domain/subjects.js';
import { dateReadings } from '#domain/transfer/dateOrder.js';
import { planImport } from '#domain/transfer/planImport.js';
import { isTooLarge, readTable } from '#domain/transfer/readTable.js';
import { useState } from 'react';
import { pickFile } from '../../device/files';
import { newId } from '../../device/newId';
import { records } from '../../stores/records';
import { translate, trySaving } from '../../ui';
import { currentShelf } from '../books';

const IDLE = { step: 'idle' };

/** Lets the spinner be drawn before a large file holds the thread. */
const afterPaint = () => new Promise((resolve) => setTimeout(resolve, 50));

const planFor = (rows, order) =>
  planImport(rows, {
    order,
    now: Date.now(),
    sessions: records.list('session'),
    subjects: indexSubjects(records.list('subject')),
    shelf: currentShelf(),
    knows: records.knows,
    newId,
    unnamedSubject: translate('transfer.unnamedSubject'),
  });

async function read(file) {
  const table = isTooLarge(file.size) ? { problem: 'tooLarge' } : readTable(await file.bytes());
  if (table.problem) return { step: 'refused', ...table };
  const readings = dateReadings(table.rows, Date.now());
  const [only, ...others] = readings.choices;
  return { step: 'preview', rows: table.rows, readings, plan: others.length ? null : planFor(table.rows, only.order) };
}

/**
 * One import, whose `step` goes from idle through reading to refused or preview, and from there through saving to
 * done. A preview has no `plan` until the student has said in which `order` its dates are written.
 */
export function useImport() {
  const [state, setState] = useState(IDLE);

  async function pick() {
    try {
      const file = await pickFile();
      if (!file) return;
      setState({ step: 'reading' });
      await afterPaint();
      setState({ name: file.name, ...(await read(file)) });
    } catch {
      setState({ step: 'refused', problem: 'unreadable' });
    }
  }

  async function save() {
    setState({ ...state, step: 'saving' });
    await afterPaint();
    // Sync may have brought some of these since the preview, and they may have been edited or deleted there.
    const { newSubjects, newBooks, newSessions, newTicks } = state.plan;
    const sessions = newSessions.filter(({ id }) => !records.knows(id));
    const ticks = newTicks.filter(({ data }) => !records.knows(data.sourceId));
    const saved = await trySaving(() => records.save([...newSubjects, ...newBooks, ...sessions, ...ticks]));
    setState(saved ? { step: 'done', added: sessions.length } : state);
  }

  return {
    ...state,
    pick,
    save,
    chooseOrder: (order) => setState({ ...state, order, plan: planFor(state.rows, order) }),
    cancel: () => setState(IDLE),
  };
}
