import { createToolSearch } from '#domain/toolSearch.js';
import { useMemo, useState } from 'react';
import { Empty, go, Row, Screen, SearchField, Section, useT } from '../../ui';
import { currentTabs } from '../../ui/links';
import { useConcern } from '../help';
import { toolsIn } from './tools';

/** Get help comes first for a clear sign of a crisis, and last for an unclear one. */
function toolsFor({ all, find }, query, concern) {
  if (!query.trim()) return all;
  const help = all.filter(({ link }) => link === '/help');
  const found = find(query);
  return [...new Set({ clear: [...help, ...found], unclear: [...found, ...help] }[concern] ?? found)];
}

export function SearchScreen() {
  const t = useT();
  const [all] = useState(() => toolsIn(currentTabs()));
  const find = useMemo(() => createToolSearch(all), [all]);
  const [query, setQuery] = useState('');
  const tools = toolsFor({ all, find }, query, useConcern(query));
  const open = ({ link }) => go(link, { replace: true });

  return (
    <Screen>
      <SearchField
        autoFocus
        label={t('search.field')}
        value={query}
        onChange={setQuery}
        onSubmit={() => query.trim() && tools[0] && open(tools[0])}
      />
      {tools.length ? (
        <Section>
          {tools.map((tool) => (
            <Row key={tool.id} chevron title={tool.path.map((key) => t(key)).join(' › ')} onPress={() => open(tool)} />
          ))}
        </Section>
      ) : (
        <Empty icon="search-outline" title={t('search.none')} message={t('search.noneHint')} />
      )}
    </Screen>
  );
}
