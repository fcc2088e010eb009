import { Button, Empty, go, Screen, useT } from '../../ui';

/** For a link to a deck or a card that has been deleted. */
export function Gone() {
  const t = useT();
  return (
    <Screen>
      <Empty icon="albums-outline" title={t('vocabulary.gone')}>
        <Button kind="outlined" label={t('vocabulary.allDecks')} onPress={() => go('/vocabulary')} />
      </Empty>
    </Screen>
  );
}
