import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import FilledCard from '../../components/filled-card';
import IconBadge from '../../components/icon-badge';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {exerciseName} from '../../domain/catalogue';
import {formatSets} from '../../domain/measures';
import {type Sport, sportOf, tempoOf, volumeOf} from '../../domain/workouts';
import type {SessionRow} from '../../store/training';
import {layout, paint, typography} from '../../styles';
import {CATEGORY_ICONS} from '../../themes/icons';
import {useJournalTheme} from '../../themes/theme';
import {kilosText, tempoText} from './figures';

interface Props {
  row: SessionRow;
}

const SPORT_ICONS: Record<Sport, string> = {
  ride: 'bike',
  swim: 'swim',
  walk: 'walk',
  run: 'run',
};

const SessionCard = ({row: {session, blocks}}: Props) => {
  const format = useFormat();
  const {t, language} = format;
  const {colors, accents} = useJournalTheme();
  const navigation = useNavigation();
  const {id: sessionId, note, distanceM, durationSec} = session;
  const sport = blocks.length > 0 && !distanceM ? null : sportOf(note);
  const tempo = tempoOf(session);
  const volume = volumeOf(blocks.flatMap(({sets}) => sets));
  const figures = [
    distanceM && format.distance(distanceM),
    durationSec && format.duration(durationSec),
    tempo && tempoText(tempo, format),
    volume && t('training.tile.volume', {volume: kilosText(volume, format)}),
  ].filter(Boolean);
  return (
    <FilledCard
      testID="category-row"
      onPress={() => navigation.navigate('Editor', {ref: {sessionId}})}>
      <View style={layout.row}>
        <IconBadge
          icon={sport ? SPORT_ICONS[sport] : CATEGORY_ICONS.training}
          accent={accents.training}
        />
        <View style={layout.fill}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {note.trim() || t('training.session')}
          </Text>
          {figures.length > 0 && (
            <Text
              variant="labelLarge"
              style={[typography.figure, paint.ink(accents.training.ink)]}>
              {figures.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      {blocks.length > 0 && (
        <View
          style={[
            layout.tight,
            styles.sets,
            paint.edge(colors.outlineVariant),
          ]}>
          {blocks.map(({exercise, sets}, index) => (
            <Text key={index} variant="labelLarge">
              {exercise
                ? exerciseName(exercise, language)
                : t('training.sets.unnamed')}{' '}
              <QuietText style={typography.figure}>
                {formatSets(sets, language)}
              </QuietText>
            </Text>
          ))}
        </View>
      )}
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  sets: {marginTop: 4, paddingTop: 8, borderTopWidth: 1},
});

export default memo(SessionCard);
