import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import ProgressBar from '../../ui/ProgressBar';
import Text from '../../ui/Text';
import { useElevationProfile } from '../hooks/useElevationProfile';
import ProfileDetails from './ProfileDetails';

function OnlineProfile({ cacheKey, geometry }) {
  const { status, progress, profile, retry } = useElevationProfile(cacheKey, geometry);
  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ProgressBar progress={progress} label="Loading heights" />
        <Text variant="secondary" isTabular>
          Loading heights… {Math.floor(progress * 100)}%
        </Text>
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <>
        <Notice tone="warning" message="The heights didn’t load. Check your signal." />
        <Button variant="secondary" icon="refresh" label="Retry" onPress={retry} />
      </>
    );
  }
  if (profile.samples.length < 2) return <Notice message="There are no heights for this area." />;
  return <ProfileDetails profile={profile} />;
}

/** The "Elevation profile" section for a LineString or MultiLineString. Keep `geometry` stable. */
export default function ElevationProfile({ cacheKey, geometry }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.section}>
      <Text role="heading" weight="semibold">
        Elevation profile
      </Text>
      {isOnline ? (
        <OnlineProfile cacheKey={cacheKey} geometry={geometry} />
      ) : (
        <Notice icon="cloud-offline-outline" message="Elevation profile needs a connection." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  // About the height of the loaded profile, so that the sheet does not jump.
  loading: { minHeight: 208, justifyContent: 'center', gap: 12 },
});
