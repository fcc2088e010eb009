import { companion, COMPANION_NAME_LIMIT } from '#domain/records/journal.js';
import { StyleSheet } from 'react-native';
import { records } from '../../stores/records';
import { Button, Field, goBack, Screen, Stack, Text, useForm, useT } from '../../ui';
import { LiveCompanion, useCompanionReply } from './LiveCompanion';
import { MemorySwitch } from './MemorySwitch';
import { COMPANION_ID, useCompanionName } from './useCompanionName';

export function NameScreen() {
  const t = useT();
  const name = useCompanionName();
  const { reply, next } = useCompanionReply();
  const form = useForm({
    initialValues: { name },
    schema: companion.schema,
    toData: (values) => ({ name: values.name.trim() }),
    draft: 'companion-name',
    record: records.get(COMPANION_ID) ?? null,
    async onSubmit(data, { opened }) {
      await records.save({ type: 'companion', id: COMPANION_ID, data, opened });
      goBack();
    },
  });

  return (
    <Screen footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <Stack style={styles.centre}>
        <LiveCompanion pose={reply?.pose ?? (form.dirty ? 'glad' : 'idle')} size={140} onPress={next} />
        {reply && (
          <Text center role="status">
            {reply.line}
          </Text>
        )}
        <Text center variant="callout" tone="secondary">
          {t('companion.about', { name })}
        </Text>
      </Stack>
      <Field label={t('companion.name')} limit={COMPANION_NAME_LIMIT} onSubmit={form.submit} {...form.field('name')} />
      <MemorySwitch />
    </Screen>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
