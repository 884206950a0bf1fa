import { StyleSheet } from 'react-native';

import Text from '../../ui/Text';
import { useHelpLinks } from '../hooks/useHelpLinks';

function LinkSpan({ span, color }) {
  const { isDisabled, open } = useHelpLinks()(span.href);
  if (isDisabled) {
    return (
      <Text color={color} style={styles.text}>
        {span.text}
      </Text>
    );
  }
  return (
    <Text
      role="link"
      weight="medium"
      color="accentText"
      onPress={open}
      style={[styles.text, styles.link]}
    >
      {span.text}
    </Text>
  );
}

/** A passage of `spans`, with bold text and links. A web link is plain text while offline. */
export default function ArticleText({ spans, color, style }) {
  return (
    <Text color={color} style={[styles.text, style]}>
      {spans.map((span, index) =>
        span.href ? (
          <LinkSpan key={index} span={span} color={color} />
        ) : (
          <Text key={index} color={color} weight={span.isBold && 'semibold'} style={styles.text}>
            {span.text}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 25 },
  link: { textDecorationLine: 'underline' },
});
