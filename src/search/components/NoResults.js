import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import Notice from '../../ui/Notice';
import SearchTips from './SearchTips';

const COORDINATE_NOTICES = {
  missingSheet: {
    tone: 'accent',
    title: 'Which map sheet?',
    message:
      'The same six figures occur on many sheets. Put the sheet code in front, as in BL36 600 794.',
  },
  offSheet: {
    tone: 'warning',
    title: 'That reference isn’t on that sheet.',
    message: 'Check the sheet code and the six figures.',
  },
  unreadable: {
    tone: 'neutral',
    title: 'Not a complete position yet.',
    message:
      'Give both values, in one of the forms below. References from old NZMS 260 maps don’t work.',
  },
};

/** What the Search screen shows in place of an empty list. */
export default function NoResults({ text, filter, coordinateProblem, onClearFilter }) {
  const hasIndex = useStore(useApp().search.store, (state) => state.index !== null);

  if (coordinateProblem || (text === '' && !filter)) {
    return (
      <>
        {coordinateProblem && <Notice {...COORDINATE_NOTICES[coordinateProblem]} />}
        <SearchTips />
      </>
    );
  }
  // Without the index, "no matches" would be untrue; `IndexNotice` gives the reason instead.
  if (!hasIndex) return null;
  if (!filter) {
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message="Check the spelling, or try one word of the name."
      />
    );
  }
  return (
    <EmptyState icon="search" title={`Nothing found in ${filter.label}`}>
      <Button variant="secondary" label="Search everything" onPress={onClearFilter} />
    </EmptyState>
  );
}
