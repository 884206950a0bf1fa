import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Screen, { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import SearchField from '../../ui/SearchField';
import { SCREEN_MARGIN } from '../../ui/theme';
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
  const listRef = useRef(null);

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen title="Help" isScrollable={false}>
      <SearchField
        placeholder="Search help"
        value={query}
        onChangeText={changeQuery}
        style={styles.searchField}
      />
      <ScrollView
        ref={listRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {deferredQuery === '' ? (
          HELP_SECTIONS.map((section) => <HelpSection key={section.id} {...section} />)
        ) : (
          <HelpResults query={deferredQuery} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});
