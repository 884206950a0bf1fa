import { LANDMARKS, createLandmark } from './landmarks';
import { describePhotos } from './photos';
import { createPointFeature } from './shapes';

const LONG_DESCRIPTION_LENGTH = 2000;
const HISTORY_PARAGRAPH =
  'Club members carried every sheet of iron up Whio Stream over three winters, and rebuilt the ' +
  'hut on a higher terrace after a flood. Please sign the book, replace the firewood you use ' +
  'and carry out your rubbish. The stream rises quickly after rain, so allow a spare day.\n\n';

const HUT = {
  category: 'hut',
  grade: 'Standard hut',
  facilities: ['Mattresses', 'Heating', 'Toilet', 'Water from tank'],
  booking: 'First come, first served',
  activities: ['Tramping', 'Hunting'],
  dogs: 'With a permit only',
  locality: 'Pūkohu Range',
  manager: 'Department of Conservation',
  webUrl: 'https://example.org/huts',
};
const CAMPSITE = {
  category: 'campsite',
  grade: 'Standard campsite',
  facilities: ['Toilets', 'Water from tap', 'Cooking shelter'],
  booking: 'Bookings required',
  activities: ['Swimming', 'Fishing'],
  dogs: 'On a lead',
  access: 'Car, campervan',
  manager: 'Pūkohu District Council',
  webUrl: 'https://example.org/campsites',
};

/** Returns the points of the `huts` layer. */
export function createHutFeatures() {
  const longDescription = ''.padEnd(LONG_DESCRIPTION_LENGTH - 1, HISTORY_PARAGRAPH) + '…';
  return [
    createPointFeature(LANDMARKS.hut, {
      ...HUT,
      description: 'A sunny hut on a terrace above the forks. Listen for whio at dusk.',
      grade: 'Serviced hut',
      bunks: 18,
      activities: ['Tramping', 'Hunting', 'Fishing'],
      access: '45 minutes on foot from the Waitītoki road end',
      ...describePhotos('red-hut-day', 'river-day', 'track-dusk'),
    }),
    createPointFeature(LANDMARKS.closedHut, {
      ...HUT,
      description: 'Closed until a slip behind the hut has been assessed.',
      bunks: 6,
      isClosed: true,
      ...describePhotos('orange-hut-day'),
    }),
    createPointFeature(LANDMARKS.longTextHut, {
      ...HUT,
      description: longDescription,
      bunks: 12,
      ...describePhotos('missing', 'red-hut-dusk'),
    }),
    createPointFeature(createLandmark(0.2, 5.2, 'Pūkohu Tops Hut'), {
      ...HUT,
      description: 'Just below the summit ridge, with a view to the sea.',
      bunks: 8,
      ...describePhotos('orange-hut-dusk', 'track-day'),
    }),
    createPointFeature(createLandmark(-3, 5.3, 'Headwaters Bivvy'), { category: 'hut', bunks: 2 }),
    createPointFeature(LANDMARKS.campsite, {
      ...CAMPSITE,
      description: 'Grassy sites under kōwhai trees at the edge of the lake.',
      sites: 24,
      ...describePhotos('tent-day', 'lake-dusk'),
    }),
    createPointFeature(createLandmark(4.8, -2.6, 'Kōura Beach Campsite'), {
      ...CAMPSITE,
      sites: 40,
      ...describePhotos('tent-dusk'),
    }),
  ];
}
