import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../app/useApp';
import { useShowMap } from '../../navigation/useShowMap';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import IconButton from '../../ui/IconButton';
import { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import SearchField from '../../ui/SearchField';
import Text from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import IndexNotice from '../components/IndexNotice';
import NoResults from '../components/NoResults';
import SearchResultRow from '../components/SearchResultRow';
import { useSearchResults } from '../hooks/useSearchResults';
import { MAX_RESULT_COUNT, SEARCH_FILTERS } from '../services/findResults';
import { showResult } from '../services/showResult';

export default function SearchScreen() {
  const navigation = useNavigation();
  const app = useApp();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const showMap = useShowMap();
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState(null);
  const { text, results, coordinateProblem, origin } = useSearchResults(typedText, filter);

  async function openResult(result) {
    Keyboard.dismiss();
    await showResult(app, result);
    showMap();
  }

  function openOnlyResult() {
    if (results.length === 1 && text === typedText.trim()) openResult(results[0]);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <IconButton isPlain icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        <SearchField
          autoFocus
          placeholder="Name or coordinates"
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={openOnlyResult}
          style={styles.field}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.filters}
        contentContainerStyle={styles.filterRow}
      >
        {SEARCH_FILTERS.map((option) => (
          <Chip
            key={option.id}
            isFloating
            label={option.label}
            icon={option.icon}
            isSelected={option === filter}
            onPress={() => setFilter(option === filter ? null : option)}
          />
        ))}
      </ScrollView>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <IndexNotice />
        {results.length === 0 ? (
          <NoResults
            text={text}
            filter={filter}
            coordinateProblem={coordinateProblem}
            onClearFilter={() => setFilter(null)}
          />
        ) : (
          <>
            <Text variant="secondary" style={styles.caption}>
              Distances are from {origin.isUserPosition ? 'you' : 'the centre of the map'}
            </Text>
            <Card isList>
              {results.map((result) => (
                <SearchResultRow
                  key={result.key}
                  result={result}
                  origin={origin.coordinates}
                  onPress={() => openResult(result)}
                />
              ))}
            </Card>
          </>
        )}
        {results.length === MAX_RESULT_COUNT && (
          <Text variant="secondary" style={styles.caption}>
            These are the first {MAX_RESULT_COUNT}. Type more of the name to narrow them down.
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingLeft: 4,
    paddingRight: SCREEN_MARGIN,
  },
  field: { flex: 1 },
  filters: { flexGrow: 0, flexShrink: 0 },
  filterRow: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  caption: { paddingHorizontal: 4 },
});
