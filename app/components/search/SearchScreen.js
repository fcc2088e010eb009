import { suggestsCrisis } from '#domain/journal/crisis.js';
import { findTools } from '#domain/toolSearch.js';
import { useState } from 'react';
import { Empty, go, Row, Screen, SearchField, Section, useT } from '../../ui';
import { currentTabs } from '../../ui/links';
import { toolsIn } from './tools';

/** Words that suggest a crisis put Get help first, whatever else they find. */
function toolsFor(all, query) {
  if (!query.trim()) return all;
  const help = suggestsCrisis(query) ? all.filter(({ link }) => link === '/help') : [];
  return [...new Set([...help, ...findTools(all, query)])];
}

export function SearchScreen() {
  const t = useT();
  const [all] = useState(() => toolsIn(currentTabs()));
  const [query, setQuery] = useState('');
  const tools = toolsFor(all, query);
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
