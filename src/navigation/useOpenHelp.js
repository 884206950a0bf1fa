import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openHelp(articleId)`, which pushes the article onto the current tab's stack. */
export function useOpenHelp() {
  const navigation = useNavigation();
  return useCallback((articleId) => navigation.push('HelpArticle', { articleId }), [navigation]);
}
