import {memo} from 'react';
import {StyleSheet} from 'react-native';

import Icon from '../../components/icon';
import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import {useJournalTheme} from '../../themes/theme';
import DatedCard from '../categories/dated-card';
import {moodIcon, moodName} from './moods';

interface Props {
  entry: Entry;
}

const DiaryCard = ({entry}: Props) => {
  const {t} = useFormat();
  const {ink} = useJournalTheme().accents.life;
  const {mood} = entry;
  return mood === null ? (
    <DatedCard entry={entry} />
  ) : (
    <DatedCard
      entry={entry}
      remark={moodName(mood, t)}
      corner={
        <Icon
          source={moodIcon(mood)}
          size={28}
          color={ink}
          style={styles.face}
        />
      }
    />
  );
};

const styles = StyleSheet.create({face: {padding: 8, pointerEvents: 'none'}});

export default memo(DiaryCard);
