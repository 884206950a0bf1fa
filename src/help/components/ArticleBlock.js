import { StyleSheet, View } from 'react-native';

import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import { RADII, TOUCH_TARGET } from '../../ui/theme';
import Touchable from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { useHelpLinks } from '../hooks/useHelpLinks';
import { ILLUSTRATIONS } from '../illustrations/illustrations';
import ArticleText from './ArticleText';

function HeadingBlock({ spans }) {
  return (
    <Text role="heading" weight="bold" style={styles.heading}>
      {spans.map(({ text }) => text).join('')}
    </Text>
  );
}

function ListBlock({ isOrdered, items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((spans, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text aria-hidden={!isOrdered} weight="bold" color="accentText" style={styles.bullet}>
            {isOrdered ? `${index + 1}.` : '•'}
          </Text>
          <ArticleText spans={spans} style={styles.fill} />
        </View>
      ))}
    </View>
  );
}

function CalloutBlock({ spans }) {
  return (
    <View style={[styles.callout, { backgroundColor: useColors().warningTint }]}>
      <ArticleText spans={spans} color="warning" />
    </View>
  );
}

function ButtonBlock({ href, label }) {
  const { isWeb, isDisabled, open } = useHelpLinks()(href);
  if (!isWeb) return <Button icon="arrow-forward-circle-outline" label={label} onPress={open} />;
  const color = isDisabled ? 'secondaryText' : 'accentText';
  return (
    <Touchable role="link" disabled={isDisabled} onPress={open} style={styles.webLink}>
      <Icon name={isDisabled ? 'cloud-offline-outline' : 'open-outline'} size={20} color={color} />
      <View style={styles.fill}>
        <Text weight="semibold" color={color}>
          {label}
        </Text>
        {isDisabled && <Text variant="secondary">Needs a connection</Text>}
      </View>
    </Touchable>
  );
}

function IllustrationBlock({ name, argument, caption }) {
  const Illustration = ILLUSTRATIONS[name];
  return (
    <Card style={styles.illustration}>
      <Illustration argument={argument} />
      {caption !== '' && <Text variant="secondary">{caption}</Text>}
    </Card>
  );
}

const BLOCK_COMPONENTS = {
  heading: HeadingBlock,
  paragraph: ArticleText,
  list: ListBlock,
  callout: CalloutBlock,
  button: ButtonBlock,
  illustration: IllustrationBlock,
};

export default function ArticleBlock({ block }) {
  const Block = BLOCK_COMPONENTS[block.type];
  return <Block {...block} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, fontSize: 18, lineHeight: 24 },
  list: { gap: 8 },
  listItem: { flexDirection: 'row', gap: 8 },
  bullet: { minWidth: 14, lineHeight: 25 },
  fill: { flex: 1 },
  callout: { padding: 16, borderRadius: RADII.button },
  webLink: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  illustration: { gap: 12, marginVertical: 4 },
});
