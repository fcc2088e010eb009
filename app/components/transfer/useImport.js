import { openFile, planImport } from '#domain/transfer/openFile.js';
import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { pickFile } from '../../device/files';
import { logError } from '../../stores/errorLog';
import { records } from '../../stores/records';
import { trySaving } from '../../ui';
import { currentAccount } from './account';
import { useJob } from './useJob';

const SAVED_AT_A_TIME = 500;

/** The record as it is now: itself, true if it was deleted, or false. */
const stateOf = ({ id }) => records.get(id) ?? records.knows(id);

async function preview(file, choices, pacer) {
  const plan = await planImport(file, choices, currentAccount(), pacer);
  const before = new Map();
  await pacer.each(plan.changes, (change) => stateOf(change) && before.set(change, stateOf(change)));
  return { file, plan, before };
}

/**
 * One import. It holds nothing, or a `problem`, or a `file` with the student's `choices` and their `plan`, or the plan
 * that is `done`. A plan whose saving was stopped or failed part of the way is `unfinished`, and saving it again adds the rest.
 */
export function useImport() {
  const [state, setState] = useState({});
  const job = useJob();

  async function read(stage, kept, work) {
    try {
      const next = await job.run(stage, work);
      if (next) setState({ ...kept, ...next });
    } catch (error) {
      logError(error, 'import');
      setState({ problem: 'unreadable' });
    }
  }

  const open = (picked, as) =>
    read('reading', { picked, choices: {} }, async (pacer) => {
      const file = await openFile(picked, pacer, as);
      return file.problem ? file : preview(file, {}, pacer);
    });

  async function pick() {
    const picked = await pickFile().catch(() => setState({ problem: 'unreadable' }));
    if (picked) await open(picked);
  }

  function choose(fields) {
    const choices = { ...state.choices, ...fields };
    setState({ ...state, choices });
    read('checking', { picked: state.picked, choices }, (pacer) => preview(state.file, choices, pacer));
  }

  async function save() {
    const { file, plan, before } = state;
    let saved = 0;
    // Sync may have brought or changed some of these since the preview.
    const isUntouched = (change) => stateOf(change) === (before.get(change) ?? false);
    async function saveAll({ pause }) {
      for (const changes of chunk(plan.changes, SAVED_AT_A_TIME)) {
        await pause({ stage: 'saving', fraction: saved / plan.changes.length });
        await records.save(changes.filter(isUntouched));
        saved += changes.length;
      }
    }
    await trySaving(() => job.run('saving', (pacer) => records.inBulk(() => saveAll(pacer))));
    if (saved === plan.changes.length) setState({ done: { kind: file.kind, counts: plan.counts } });
    else if (saved) setState({ ...state, unfinished: true });
  }

  function cancel() {
    job.stop();
    setState({});
  }

  return { ...state, job, pick, choose, save, cancel, readAs: (kind) => open(state.picked, kind) };
}
