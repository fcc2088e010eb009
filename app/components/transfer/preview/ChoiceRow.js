import { useState } from 'react';
import { Button, PickList, Row, Sheet, useT } from '../../../ui';

/** A row that shows which of its `options` is chosen, and opens them in a sheet. */
export function ChoiceRow({ options, value, onChange, ...row }) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.find((option) => option.value === value);

  function pick(next) {
    close();
    onChange(next);
  }

  return (
    <>
      <Row
        chevron
        lines={2}
        value={chosen?.label ?? t('common.choose')}
        tone={chosen ? undefined : 'primary'}
        onPress={() => setOpen(true)}
        {...row}
      />
      {isOpen && (
        <Sheet
          title={row.title}
          onClose={close}
          footer={<Button kind="plain" label={t('common.cancel')} onPress={close} />}
        >
          <PickList options={options} value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
