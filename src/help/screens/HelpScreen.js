import { useDeferredValue, useState } from 'react';

import Screen from '../../ui/Screen';
import SearchField from '../../ui/SearchField';
import ArticleList from '../components/ArticleList';
import EmergencyCard from '../components/EmergencyCard';
import HelpResults from '../components/HelpResults';
import { HELP_ARTICLES } from '../helpArticles';
import { HELP_SECTIONS } from '../helpSections';

function HelpSection({ id, title }) {
  const articles = HELP_ARTICLES.filter(({ section }) => section === id);
  return id === 'emergency' ? (
    <EmergencyCard article={articles[0]} />
  ) : (
    <ArticleList title={title} articles={articles} />
  );
}

export default function HelpScreen() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <Screen title="Help">
      <SearchField placeholder="Search help" value={query} onChangeText={setQuery} />
      {deferredQuery === '' ? (
        HELP_SECTIONS.map((section) => <HelpSection key={section.id} {...section} />)
      ) : (
        <HelpResults query={deferredQuery} />
      )}
    </Screen>
  );
}
