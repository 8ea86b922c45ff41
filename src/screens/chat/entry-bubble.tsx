import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import CategoryPill from '../../components/category-pill';
import FilledCard from '../../components/filled-card';
import PayButton from '../../components/pay-button';
import Pill from '../../components/pill';
import QuietText from '../../components/quiet-text';
import Text from '../../components/text';
import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {formatTime} from '../../domain/calendar';
import type {Bubble} from '../../store/chat';
import {layout, typography} from '../../styles';
import {detailPills} from './detail-pills';
import BubbleQuestion from './questions/bubble-question';

interface Props {
  bubble: Bubble;
}

// A note's body can run to pages; the editor shows it whole.
const BODY_LINES = 6;

const EntryBubble = ({bubble}: Props) => {
  const format = useFormat();
  const purse = usePurse();
  const navigation = useNavigation();
  const {entry, draft} = bubble;
  const open = (): void =>
    navigation.navigate('Editor', {ref: {entryId: entry.id}});
  const unfiled = entry.question === 'category';
  return (
    <FilledCard flush testID="entry-bubble" style={styles.bubble}>
      <View style={styles.words}>
        <Text
          variant="bodyLarge"
          style={layout.fill}
          numberOfLines={entry.origin === 'form' ? BODY_LINES : undefined}>
          {entry.text}
        </Text>
        <QuietText variant="bodySmall" style={[typography.figure, styles.time]}>
          {formatTime(entry.createdAt)}
        </QuietText>
      </View>
      {entry.body ? (
        <QuietText numberOfLines={BODY_LINES} style={styles.body}>
          {entry.body}
        </QuietText>
      ) : null}
      {unfiled ? null : (
        <View style={layout.wrap}>
          <CategoryPill
            category={entry.category}
            onPress={open}
            testID="category-chip"
          />
          {detailPills(bubble, format, purse).map((pill, index) => (
            <Pill {...pill} key={index} onPress={open} testID="detail-chip" />
          ))}
          {draft.unpaid && (draft.amountCents !== null || draft.deadline) && (
            <PayButton entryId={entry.id} />
          )}
        </View>
      )}
      {entry.question && <BubbleQuestion entry={entry} onOpen={open} />}
    </FilledCard>
  );
};

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 6,
    borderBottomRightRadius: 4,
  },
  words: {flexDirection: 'row', gap: 8, paddingBottom: 2},
  body: {paddingVertical: 2},
  time: {paddingTop: 4},
});

export default memo(EntryBubble);
