import { isMemoryOn, MEMORY_ID } from '#domain/journal/memory.js';
import { records, useRecord } from '../../stores/records';
import { Section, SwitchRow, trySaving, useT } from '../../ui';

/** Whether reflections may draw on earlier entries, with what that reads. It applies to the whole account. */
export function MemorySwitch() {
  const t = useT();
  const memory = useRecord(MEMORY_ID);
  const isOn = isMemoryOn(() => memory);
  const save = (on) => trySaving(() => records.save({ type: 'journalMemory', id: MEMORY_ID, data: { on } }));
  return (
    <Section note={t(isOn ? 'companion.memory.on' : 'companion.memory.off')}>
      <SwitchRow title={t('companion.memory.title')} value={isOn} onChange={save} />
    </Section>
  );
}
