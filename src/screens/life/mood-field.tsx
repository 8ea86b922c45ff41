import {useController} from 'react-hook-form';
import {Pressable, StyleSheet, View} from 'react-native';

import FieldFrame from '../../components/fields/field-frame';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import {paint, TOUCH_SIZE} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import {moodIcon, moodName, MOODS} from './moods';

/** Five faces. Tapping the chosen one again leaves the mood unsaid. */
const MoodField = () => {
  const {t} = useFormat();
  const {colors, accents} = useJournalTheme();
  const {field} = useController<Draft, 'mood'>({name: 'mood'});
  const label = t('lists.life.mood');
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.moods}>
        {MOODS.map(mood => {
          const chosen = mood === field.value;
          const color = chosen ? accents.life.ink : colors.onSurfaceVariant;
          return (
            <Pressable
              key={mood}
              role="radio"
              aria-checked={chosen}
              aria-label={moodName(mood, t)}
              onPress={() => field.onChange(chosen ? null : mood)}
              testID={`mood-${mood}`}
              style={({pressed}) => [
                styles.mood,
                (chosen || pressed) && paint.fill(accents.life.tint),
                chosen && paint.edge(color),
              ]}>
              <Icon source={moodIcon(mood)} size={32} color={color} />
              <Text variant="labelSmall" style={paint.ink(color)}>
                {moodName(mood, t)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  moods: {flexDirection: 'row', flexWrap: 'wrap', gap: 2},
  mood: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE + 8,
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

export default MoodField;
