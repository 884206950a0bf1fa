import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format/formatQuantity';
import { useOpenHelp } from '../../navigation/useOpenHelp';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import IconTile from '../../ui/IconTile';
import SectionTitle from '../../ui/SectionTitle';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { getHelpArticle } from '../helpArticles';
import { searchHelp } from '../services/searchHelp';
import { hasSearchTerms } from '../services/searchTerms';
import ArticleList from './ArticleList';

const SUGGESTED_ARTICLE_IDS = [
  'emergency',
  'access-colours',
  'before-you-go',
  'hunting-permits',
  'glossary',
];

function ResultRow({ result }) {
  const colors = useColors();
  const openHelp = useOpenHelp();
  return (
    <Touchable onPress={() => openHelp(result.id)} style={styles.row}>
      <IconTile icon={result.icon} />
      <View style={styles.text}>
        <Text weight="semibold">{result.title}</Text>
        <Text variant="secondary">
          {result.excerpt.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text
                key={index}
                variant="secondary"
                weight="semibold"
                color="text"
                style={{ backgroundColor: colors.warningTint }}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

/** The articles that match `query`, or suggestions when none does or it is only "how do I". */
export default function HelpResults({ query }) {
  const results = useMemo(() => searchHelp(query), [query]);
  if (results.length === 0) {
    return (
      <>
        {hasSearchTerms(query) && (
          <EmptyState
            icon="search"
            title="No articles match"
            message="Try a word or two, such as “paper road”, “dog” or “no signal”."
          />
        )}
        <ArticleList title="Suggestions" articles={SUGGESTED_ARTICLE_IDS.map(getHelpArticle)} />
      </>
    );
  }
  return (
    <>
      <SectionTitle>{formatCount(results.length, 'article')}</SectionTitle>
      <Card isList>
        {results.map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
