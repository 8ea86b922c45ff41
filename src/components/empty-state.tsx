import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {layout, typography} from '../styles';
import {type Accent, useJournalTheme} from '../themes/theme';
import Icon from './icon';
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
  const {colors} = useJournalTheme();
  const {ink, tint} = accent ?? {
    ink: colors.primary,
    tint: colors.primaryContainer,
  };
  return (
    <View testID={testID} style={[layout.centred, styles.state]}>
      <View style={[styles.badge, {backgroundColor: tint}]}>
        <Icon source={icon} size={36} color={ink} />
      </View>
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
  badge: {padding: 18, borderRadius: 36},
  words: {maxWidth: '100%'},
});

export default EmptyState;
