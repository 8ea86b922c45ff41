import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../../components/filled-card';
import Text from '../../../components/text';
import {layout} from '../../../styles';

interface Props {
  title: string;
  /** Controls beside the title. */
  aside?: ReactNode;
  children: ReactNode;
}

/** Its children reach the edges, as rows do. */
const SectionCard = ({title, aside, children}: Props) => (
  <FilledCard flush style={styles.card}>
    <View style={[layout.spread, styles.head]}>
      <Text role="heading" variant="titleMedium" style={layout.shrink}>
        {title}
      </Text>
      {aside}
    </View>
    {children}
  </FilledCard>
);

const styles = StyleSheet.create({
  card: {paddingTop: 4, paddingBottom: 8},
  head: {minHeight: 44, paddingHorizontal: 16, alignContent: 'center'},
});

export default SectionCard;
