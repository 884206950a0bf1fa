import { Fragment } from 'react';

import Divider from '../../ui/Divider';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import Sheet from './Sheet';

/** Lets the user choose among the press `candidates` that overlap at a tap. */
export default function ChooserSheet({ candidates }) {
  return (
    <Sheet
      title="What’s here"
      subtitle={`${candidates.length} things at this spot. Choose one.`}
      contentStyle={{ gap: 0 }}
    >
      {candidates.map(({ key, title, subtitle, icon, color, open }) => (
        <Fragment key={key}>
          <Divider />
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} color={color} />}
            onPress={() => open()}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
