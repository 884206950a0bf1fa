import { screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import HelpResults from './HelpResults';

test('suggests the emergency article when nothing matches', async () => {
  await renderWithApp(<HelpResults query="zzqqxx" />);

  expect(screen.getByText('In an emergency')).toBeOnTheScreen();
});

test('does not report a failed search while the query has only stop words', async () => {
  await renderWithApp(<HelpResults query="how do I" />);

  expect(screen.queryByText('No articles match')).toBeNull();
});
