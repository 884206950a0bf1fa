import { chooseScaleBar } from './chooseScaleBar';

test('chooses a round distance and its true width', () => {
  expect(chooseScaleBar({ center: [176, -40], zoom: 13 })).toEqual({ label: '500 m', width: 68 });
});
