import { useIsOnline } from '../../network/useIsOnline';
import { useOpenWebPage } from '../../network/useOpenWebPage';
import Button from '../../ui/Button';

/** The link of a news item. It is disabled offline. */
export default function NewsLink({ item }) {
  const isOnline = useIsOnline();
  const openWebPage = useOpenWebPage();
  const isSurvey = item.kind === 'survey';
  const action = isSurvey ? 'Take the survey' : 'Read more';
  const label = isOnline ? action : `${isSurvey ? 'Survey' : 'Link'} needs a connection`;
  return (
    <Button
      variant="secondary"
      icon="open-outline"
      label={label}
      accessibilityLabel={`${label}: ${item.title}`}
      isDisabled={!isOnline}
      onPress={() => openWebPage(item.url)}
    />
  );
}
