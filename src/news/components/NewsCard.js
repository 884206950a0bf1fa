import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format/formatDate';
import Card from '../../ui/Card';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import { useColors } from '../../ui/useColors';
import { getNewsBadge } from '../newsKinds';
import { isNewsItemPinned } from '../services/orderNewsItems';
import NewsLink from './NewsLink';

function NewsCard({ item, now }) {
  const colors = useColors();
  const hasYear = new Date(item.publishedAt).getFullYear() !== new Date(now).getFullYear();
  const date = formatDate(item.publishedAt, { hasYear });
  return (
    <Card testID="news-item" style={styles.card}>
      <View accessible style={styles.text}>
        <View style={styles.header}>
          <View style={styles.labels}>
            <Tag {...getNewsBadge(item.kind)} />
            <Text variant="secondary">
              {isNewsItemPinned(item, now) ? `Pinned · ${date}` : date}
            </Text>
          </View>
          {!item.read && (
            <View
              role="img"
              aria-label="Unread"
              style={[styles.unreadDot, { backgroundColor: colors.accent }]}
            />
          )}
        </View>
        <Text role="heading" weight="semibold">
          {item.title}
        </Text>
        {item.body !== '' && (
          <Text color="secondaryText" style={styles.body}>
            {item.body}
          </Text>
        )}
      </View>
      {item.url && <NewsLink item={item} />}
    </Card>
  );
}

export default memo(NewsCard);

const styles = StyleSheet.create({
  card: { gap: 12 },
  text: { gap: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  unreadDot: { width: 10, height: 10, borderRadius: 5 },
  body: { fontSize: 15, lineHeight: 21 },
});
