import { describeRouteAccess } from './describeRouteAccess';

function describeLengths(lengths) {
  return describeRouteAccess({ access: 3000, nearEdge: 0, none: 0, unknown: 0, ...lengths });
}

test('reports success when every stretch has access', () => {
  expect(describeLengths({}).tone).toBe('success');
});

test.each(['none', 'unknown', 'nearEdge'])('does not report success with 1 m of %s', (status) => {
  expect(describeLengths({ [status]: 1 }).tone).not.toBe('success');
});

test('does not report success for a route of no length', () => {
  expect(describeLengths({ access: 0 }).tone).toBe('neutral');
});

test('totals missing access, then unknown stretches', () => {
  expect(describeLengths({ unknown: 30, nearEdge: 20, none: 640 }).findings).toEqual([
    { lengthText: '640 m', message: 'has no mapped public access' },
    { lengthText: '30 m', message: 'is unknown: no access data on this phone' },
  ]);
});

test('totals near-edge stretches when nothing is worse', () => {
  expect(describeLengths({ nearEdge: 20 }).findings).toEqual([
    { lengthText: '20 m', message: 'is near the edge of public access' },
  ]);
});
