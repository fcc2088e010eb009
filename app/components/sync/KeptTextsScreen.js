import { isUnderPin } from '#domain/sync/keptTexts.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { records } from '../../stores/records';
import { Empty, List, Row, Screen, Section, Stack, Text, useT } from '../../ui';
import { PinGate, useJournalLocked } from '../privacy';
import { KeptText } from './KeptTexts';
import { useKeptTexts } from './useKeptTexts';

function KeptList({ onUnlock }) {
  const t = useT();
  const all = useKeptTexts();
  const locked = useJournalLocked();
  const shown = all.filter((kept) => !locked || !isUnderPin(kept, records.get(kept.data.sourceId))).reverse();
  const hidden = all.length - shown.length;

  if (!all.length) {
    return (
      <Screen refreshes>
        <Empty icon="documents-outline" title={t('sync.kept.none')} message={t('sync.kept.about')} />
      </Screen>
    );
  }
  const header = (
    <Stack>
      <Text variant="callout" tone="secondary">
        {t('sync.kept.about')}
      </Text>
      {hidden > 0 && (
        <Section>
          <Row
            chevron
            icon="lock-closed-outline"
            title={t('sync.kept.locked', { count: hidden })}
            detail={t('sync.kept.unlock')}
            onPress={onUnlock}
          />
        </Section>
      )}
    </Stack>
  );
  return (
    <Screen scroll={false}>
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <KeptText kept={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

/** Every kept text. The PIN is asked for only when the student wants those that are under it. */
export function KeptTextsScreen() {
  const [wantsAll, setWantsAll] = useState(false);
  const list = <KeptList onUnlock={() => setWantsAll(true)} />;
  return wantsAll ? <PinGate>{list}</PinGate> : list;
}

const styles = StyleSheet.create({ list: { gap: 12 } });
