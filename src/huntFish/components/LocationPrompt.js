import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import LocationActionButton from '../../location/components/LocationActionButton';
import { describeLocationProblem } from '../../location/services/describeLocation';
import Notice from '../../ui/Notice';

/** Says why the list has no position to measure from, and offers the remedy. */
export default function LocationPrompt() {
  const status = useStore(useApp().location.store, (state) => state.status);
  const problem = describeLocationProblem({ status: status === 'stale' ? 'searching' : status });
  if (!problem) return null;
  return (
    <Notice
      icon={problem.icon}
      title={problem.title.replace(/…?$/, '.')}
      message="Distances are from the centre of the map."
      style={styles.notice}
    >
      {problem.action && <LocationActionButton action={problem.action} />}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 12 } });
