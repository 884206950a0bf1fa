import { useOpenHelp } from '../../navigation/useOpenHelp';
import Card from '../../ui/Card';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import SectionTitle from '../../ui/SectionTitle';

/** A titled card of `articles`, each of which opens on a press. */
export default function ArticleList({ title, articles }) {
  const openHelp = useOpenHelp();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card isList>
        {articles.map((article) => (
          <ListRow
            key={article.id}
            title={article.title}
            subtitle={article.summary}
            leading={<IconTile icon={article.icon} />}
            onPress={() => openHelp(article.id)}
          />
        ))}
      </Card>
    </>
  );
}
