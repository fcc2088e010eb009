import { useState } from 'react';
import { records } from '../../../stores/records';
import { trySaving } from '../../../ui';

/**
 * A reflection's `data`, and `choose(fields)` to change it. A choice shows before it is written, so that a quick second
 * tap builds on the first.
 */
export function useChoice({ id, data }) {
  const [unwritten, setUnwritten] = useState(null);

  async function choose(fields) {
    setUnwritten(fields);
    await trySaving(() => records.save({ type: 'reflection', id, data: fields }));
    setUnwritten((latest) => (latest === fields ? null : latest));
  }

  return [{ ...data, ...unwritten }, choose];
}
