import { StyleSheet, View } from 'react-native';

import IconTile from '../../ui/IconTile';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import ArticleBlock from '../components/ArticleBlock';
import ArticleList from '../components/ArticleList';
import { getHelpArticle } from '../helpArticles';

export default function HelpArticleScreen({ route }) {
  const article = getHelpArticle(route.params.articleId);
  return (
    <Screen title="Help" hasBackButton>
      <View style={styles.header}>
        <IconTile
          icon={article.icon}
          tone={article.section === 'emergency' ? 'danger' : 'accent'}
        />
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          {article.title}
        </Text>
      </View>
      {article.blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
      <ArticleList title="Related" articles={article.related.map(getHelpArticle)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  title: { flex: 1 },
});
