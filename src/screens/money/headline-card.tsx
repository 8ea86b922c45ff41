import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {layout, typography} from '../../styles';

interface Props {
  label: string;
  figure: string;
  /** For the figure's own text. */
  testID: string;
  small?: boolean;
  color?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** One figure that a screen is about, under its name. */
const HeadlineCard = ({
  label,
  figure,
  testID,
  small,
  color,
  children,
  ...card
}: Props) => (
  <FilledCard {...card}>
    <View style={layout.tight}>
      <QuietText variant="labelLarge">{label}</QuietText>
      <Text
        variant={small ? 'titleLarge' : 'headlineLarge'}
        maxFontSizeMultiplier={1.4}
        testID={testID}
        style={[typography.figure, color !== undefined && {color}]}>
        {figure}
      </Text>
      {children}
    </View>
  </FilledCard>
);

export default HeadlineCard;
