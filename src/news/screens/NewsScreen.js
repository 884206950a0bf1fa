import { useMemo, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import LoadingState from '../../ui/LoadingState';
import Notice from '../../ui/Notice';
import Screen, { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import { useColors } from '../../ui/useColors';
import NewsCard from '../components/NewsCard';
import { useNewsVisit } from '../hooks/useNewsVisit';
import { orderNewsItems } from '../services/orderNewsItems';

function EmptyNews({ isOnline, isRefreshing, hasFailed, onRetry }) {
  if (!isOnline) {
    const message = 'You’re offline. News will appear when you reconnect.';
    return <EmptyState icon="cloud-offline-outline" title="Nothing yet." message={message} />;
  }
  if (isRefreshing) return <LoadingState message="Checking for news…" />;
  if (hasFailed) {
    const message = 'News couldn’t be loaded just now.';
    return (
      <EmptyState icon="cloud-offline-outline" title="Nothing yet." message={message}>
        <Button variant="secondary" label="Retry" onPress={onRetry} />
      </EmptyState>
    );
  }
  const message = 'Alerts, warnings and data updates will appear here.';
  return <EmptyState icon="newspaper-outline" title="Nothing yet." message={message} />;
}

export default function NewsScreen() {
  const { news } = useApp();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { items, isRefreshing, hasFailed } = useStore(news.store);
  const now = useNewsVisit();
  const orderedItems = useMemo(() => orderNewsItems(items, now), [items, now]);
  // Only a refresh that the user asked for shows the spinner, which shifts the list on iOS.
  const [isUserRefresh, setIsUserRefresh] = useState(false);
  const isShowingSavedNews = items.length > 0 && (!isOnline || hasFailed);

  async function refreshOnRequest() {
    setIsUserRefresh(true);
    await news.refreshNews();
    setIsUserRefresh(false);
  }

  const refreshButton = (
    <IconButton
      isPlain
      icon="refresh"
      label="Check for news"
      isDisabled={!isOnline || isRefreshing}
      onPress={refreshOnRequest}
    />
  );
  return (
    <Screen title="News" isScrollable={false} action={refreshButton}>
      <FlatList
        testID="news-list"
        data={orderedItems}
        renderItem={({ item }) => <NewsCard item={item} now={now} />}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          isShowingSavedNews ? (
            <Notice
              icon="cloud-offline-outline"
              message="Showing saved news"
              style={{ backgroundColor: colors.surface }}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyNews
            isOnline={isOnline}
            isRefreshing={isRefreshing}
            hasFailed={hasFailed}
            onRetry={news.refreshNews}
          />
        }
        refreshControl={
          <RefreshControl
            refreshing={isUserRefresh}
            onRefresh={refreshOnRequest}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </Screen>
  );
}
