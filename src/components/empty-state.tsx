import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, typography} from '../styles';
import type {Accent} from '../themes/theme';
import IconBadge from './icon-badge';
import QuietText from './quiet-text';
import Text from './text';

interface Props {
  icon: string;
  title: string;
  hint?: string;
  accent?: Accent;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
}

const EmptyState = ({
  icon,
  title,
  hint,
  accent,
  children,
  testID = 'empty-state',
}: Props) => {
  return (
    <View testID={testID} style={[layout.centred, styles.state]}>
      <IconBadge icon={icon} accent={accent} shape="large" />
      <Text
        role="heading"
        variant="titleLarge"
        maxFontSizeMultiplier={1.4}
        style={[typography.centred, styles.words]}>
        {title}
      </Text>
      {hint ? (
        <QuietText
          variant="bodyLarge"
          style={[typography.centred, styles.words]}>
          {hint}
        </QuietText>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {padding: 24, gap: 12},
  words: {maxWidth: '100%'},
});

export default EmptyState;
