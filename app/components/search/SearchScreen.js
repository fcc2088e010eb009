import { findTools } from '#domain/toolSearch.js';
import { useState } from 'react';
import { Empty, go, Row, Screen, SearchField, Section, useT } from '../../ui';
import { allTools } from './tools';

export function SearchScreen() {
  const t = useT();
  const [query, setQuery] = useState('');
  const tools = query.trim() ? findTools(allTools(), query) : allTools();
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
