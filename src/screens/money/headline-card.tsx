import type {ReactNode} from 'react';
import {
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {layout, paint, typography} from '../../styles';
import {useJournalTheme} from '../../themes/theme';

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

/** The page's padding and the card's, on both sides. */
const INSETS = 64;
/** A figure's widest mean character, as a share of the font size. */
const CHARACTER_WIDTH = 0.62;
const MOST_SCALE = 1.4;

/** One figure that a screen is about, under its name. */
const HeadlineCard = ({
  label,
  figure,
  testID,
  small,
  color,
  children,
  style,
  ...card
}: Props) => {
  const {fonts} = useJournalTheme();
  const {width} = useWindowDimensions();
  // A figure that is too wide would break between its digits.
  const largest = (width - INSETS) / (figure.length * CHARACTER_WIDTH);
  const variant =
    small || largest < fonts.headlineLarge.fontSize
      ? 'titleLarge'
      : 'headlineLarge';
  const scale = Math.min(MOST_SCALE, largest / fonts[variant].fontSize);
  return (
    <FilledCard {...card} style={[layout.tight, style]}>
      <QuietText variant="labelLarge">{label}</QuietText>
      <Text
        variant={variant}
        maxFontSizeMultiplier={Math.max(1, scale)}
        testID={testID}
        style={[typography.figure, color !== undefined && paint.ink(color)]}>
        {figure}
      </Text>
      {children}
    </FilledCard>
  );
};

export default HeadlineCard;
