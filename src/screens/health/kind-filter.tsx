import {memo, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {HEALTH_KINDS, type HealthKind} from '../../domain/records';

interface Props {
  kind: HealthKind | null;
  onChange(kind: HealthKind | null): void;
}

const KindFilter = ({kind, onChange}: Props) => {
  const {t} = useFormat();
  const strip = useRef<ScrollView>(null);
  // A trend's card chooses this one too, when its pill may be out of sight.
  useEffect(() => {
    if (kind === 'measurement') {
      strip.current?.scrollToEnd();
    }
  }, [kind]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}>
      {[null, ...HEALTH_KINDS].map(option => (
        <Pill
          key={option ?? 'all'}
          label={t(
            option ? `lists.health.kinds.${option}` : 'lists.health.all',
          )}
          selected={option === kind}
          onPress={() => onChange(option === kind ? null : option)}
          testID={`filter-${option ?? 'all'}`}
        />
      ))}
    </ScrollView>
  );
};

// The pills scroll to the screen's edges, past the list's margins.
const styles = StyleSheet.create({
  strip: {marginHorizontal: -16},
  pills: {paddingHorizontal: 16, gap: 6},
});

export default memo(KindFilter);
