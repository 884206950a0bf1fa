import AttributionsScreen from './screens/AttributionsScreen';
import LicenceScreen from './screens/LicenceScreen';
import LicencesScreen from './screens/LicencesScreen';

export const SETTINGS_SCREENS = {
  Attributions: { component: AttributionsScreen },
  Licences: { component: LicencesScreen },
  Licence: { component: LicenceScreen },
};
