import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import DueLabel from '../../components/due-label';
import FilledCard from '../../components/filled-card';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import TickButton from '../../components/tick-button';
import {useFormat} from '../../context/language-provider';
import {dueDay} from '../../domain/lists';
import type {Entry} from '../../domain/records';
import {useAddGoalProgressMutation} from '../../store/lists';
import {layout, TOUCH_SIZE} from '../../styles';
import EntryPress from '../categories/entry-press';
import {LINE_LENGTH, previewOf} from '../categories/preview-of';
import AddProgress from './add-progress';
import GoalBar from './goal-bar';
import {useStanding} from './use-standing';

interface Props {
  entry: Entry;
}

const GoalCard = ({entry}: Props) => {
  const {t, day} = useFormat();
  const [addProgress] = useAddGoalProgressMutation();
  const standing = useStanding(entry);
  const {id: entryId, doneOn} = entry;
  const {kind, left, show} = standing;
  const due = dueDay(entry);
  return (
    <FilledCard flush testID="category-row">
      <EntryPress entryId={entryId} style={[styles.body, doneOn && styles.end]}>
        <View style={[layout.tight, styles.head]}>
          <Text variant="titleMedium" numberOfLines={3}>
            {previewOf(entry)}
          </Text>
          {doneOn ? (
            <QuietText variant="labelMedium">
              {t('lists.goals.reachedOn', {day: day(doneOn)})}
            </QuietText>
          ) : (
            due && <DueLabel deadline={due} done={false} />
          )}
        </View>
        {(!doneOn || standing.progress > 0) && <GoalBar standing={standing} />}
      </EntryPress>
      {!doneOn && (
        <View style={[layout.spread, styles.foot]}>
          <AddProgress
            standing={standing}
            spoken={t('lists.goals.addTo', {
              text: previewOf(entry, LINE_LENGTH),
            })}
            onAdd={async added => !(await addProgress({entryId, added})).error}
          />
          {kind !== 'percent' && left > 0 && (
            <QuietText variant="bodySmall">
              {t('lists.goals.left', {left: show(left)})}
            </QuietText>
          )}
        </View>
      )}
      <View style={styles.tick}>
        <TickButton entry={entry} />
      </View>
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  body: {paddingHorizontal: 16, paddingTop: 14, paddingBottom: 6, gap: 10},
  end: {paddingBottom: 16},
  head: {paddingRight: TOUCH_SIZE - 8},
  foot: {paddingHorizontal: 16, paddingBottom: 10},
  tick: {position: 'absolute', top: 4, right: 4},
});

export default memo(GoalCard);
