import { hasTerms, searchKey, searchTerms } from '#domain/text.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import {
  Button,
  Empty,
  goBack,
  Grouped,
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
  const found = blockedPackages ? apps.filter(({ label }) => hasTerms(searchKey(label), terms)) : [];

  const header = (
    <Stack style={{ marginBottom: 12 }}>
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
        data={found}
        keyExtractor={({ packageName }) => packageName}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item: { packageName, label }, index }) => (
          <Grouped first={index === 0} last={index === found.length - 1}>
            <SwitchRow
              title={label}
              value={blockedPackages.includes(packageName)}
              onChange={() => change({ blockedPackages: xor(blockedPackages, [packageName]) })}
            />
          </Grouped>
        )}
      />
    </Screen>
  );
}
