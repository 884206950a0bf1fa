import { EASEMENT_LINE } from './accessFeatures';
import { LANDMARKS } from './landmarks';
import { describePhotos } from './photos';
import { createCurve, createFeature } from './shapes';

const TRAMPING_TRACK = {
  category: 'conservation',
  grade: 'Tramping track',
  bikes: 'Not allowed',
  dogs: 'With a permit only',
  manager: 'Department of Conservation',
  webUrl: 'https://example.org/tracks',
};
const COUNCIL_TRACK = {
  category: 'council',
  grade: 'Easy walk',
  dogs: 'On a lead',
  manager: 'Pūkohu District Council',
};

function createTrack(title, controlText, properties) {
  return createFeature('LineString', createCurve(controlText, 0.3), { title, ...properties });
}

function createTrails() {
  const crossingLine = [
    ...createCurve('-6,-4.4 -3.3,-2.8 -2.5,-2.4', 0.15),
    ...createCurve('-2.5,-2.4 -2.55,-1.4 -2.45,-0.6 -1.8,-0.5', 0.15).slice(1),
    ...EASEMENT_LINE.slice(1),
    ...createCurve('-1.5,0.92 -1.5,1.8 -0.9,2.6 -1.3,3.8 -0.6,6 -0.5,7.8 -1.2,9.4', 0.3).slice(1),
  ];
  return [
    createFeature('LineString', crossingLine, {
      title: LANDMARKS.nationalTrail.title,
      category: 'nationalTrail',
      description: 'Farm tracks and river terraces lead to a low saddle over the range.',
      grade: 'Tramping track',
      time: '2 days',
      conditions: 'The farm section is closed for lambing from August to October.',
      manager: 'Long Pathway Trust',
      webUrl: 'https://example.org/long-pathway',
      ...describePhotos('track-dusk', 'river-dusk'),
    }),
    createTrack(
      LANDMARKS.cycleTrail.title,
      '0.7,-2.1 1.6,-2.5 2.4,-2.15 3.2,-2.2 4.4,-3 5.5,-2.7',
      {
        category: 'cycleTrail',
        description: 'A smooth gravel trail along the stopbank from Tītoki Flat to the beach.',
        grade: 'Grade 1 (easiest)',
        time: '30 minutes by bike',
        bikes: 'Allowed',
        horses: 'Not allowed',
        vehicles: 'Not allowed',
        manager: COUNCIL_TRACK.manager,
      },
    ),
  ];
}

/** Returns the lines of the `tracks` layer. */
export function createTrackFeatures() {
  const routeParts = ['-0.9,2.6 -2,2.45 -3.2,2.5', '-3.7,2.6 -4.3,2.9 -5.4,3.4'];
  return [
    ...createTrails(),
    createTrack(LANDMARKS.track.title, '-0.1,1.25 0.3,1.9 0.25,2.6 0.1,3.5 0.5,4.4 0.2,5.2', {
      ...TRAMPING_TRACK,
      description: 'A steady climb through beech forest to the summit and Pūkohu Tops Hut.',
      time: '3 hours one way',
      ...describePhotos('track-day', 'orange-hut-dusk'),
    }),
    createTrack('Whio Forks Track', '-0.1,1.25 -0.45,1.9 -0.9,2.6', {
      ...TRAMPING_TRACK,
      grade: 'Walking track',
      time: '45 minutes one way',
    }),
    createFeature(
      'MultiLineString',
      routeParts.map((text) => createCurve(text, 0.3)),
      {
        ...TRAMPING_TRACK,
        title: LANDMARKS.multiPartTrack.title,
        description: 'Marked at each end. Follow the stream bed through the gorge between them.',
        grade: 'Route',
        time: '3 hours one way',
      },
    ),
    createTrack('Kārearea Track', '2.2,1.9 1.8,2.8 1.9,3.9 1.2,4.3 0.5,4.4', {
      ...TRAMPING_TRACK,
      conditions: 'Closed by a slip above the hut.',
      isClosed: true,
    }),
    createTrack('Tōtara Knob Track', '-1.5,0.92 -2.3,0.75 -2.5,1.15', TRAMPING_TRACK),
    createTrack(
      LANDMARKS.councilTrack.title,
      `-0.75,-1.6 -0.92,-0.95 -1.35,-0.55 -1.8,-0.5 -2.3,-0.75 -2.05,-1.25 -1.9,-1.8 -1.3,-2.02
      -0.75,-1.6`,
      { ...COUNCIL_TRACK, time: '1 hour 15 minutes', ...describePhotos('lake-day') },
    ),
    createTrack('Kōura Bay Walkway', '5.9,-2.8 7,-2.5 8.6,-1.9', COUNCIL_TRACK),
  ];
}
