import { holdsTerms, searchKey, searchTerms } from '#domain/text.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import {
  Button,
  Divider,
  Empty,
  goBack,
  List,
  Loading,
  Screen,
  SearchField,
  Stack,
  SwitchRow,
  Text,
  useT,
} from '../../ui';
import { useFocusLock, useLaunchableApps } from './useFocusLock';

export function BlockedAppsScreen() {
  const t = useT();
  const { blockedPackages, change } = useFocusLock();
  const { data: apps = [], isPending, isError, refetch } = useLaunchableApps();
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);

  const header = (
    <Stack style={{ marginBottom: 8 }}>
      <SearchField label={t('focusLock.searchApps')} value={query} onChange={setQuery} />
      <Text variant="footnote" tone="secondary">
        {t('focusLock.neverBlocked')}
      </Text>
    </Stack>
  );
  const empty = isError ? (
    <Empty title={t('focusLock.appsFailed')}>
      <Button kind="outlined" label={t('common.tryAgain')} onPress={refetch} />
    </Empty>
  ) : isPending || !blockedPackages ? (
    <Loading />
  ) : (
    <Empty title={t('focusLock.noApps')} />
  );

  return (
    <Screen scroll={false} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <List
        data={blockedPackages ? apps.filter(({ label }) => holdsTerms(searchKey(label), terms)) : []}
        keyExtractor={({ packageName }) => packageName}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { packageName, label } }) => (
          <SwitchRow
            title={label}
            value={blockedPackages.includes(packageName)}
            onChange={() => change({ blockedPackages: xor(blockedPackages, [packageName]) })}
          />
        )}
      />
    </Screen>
  );
}
