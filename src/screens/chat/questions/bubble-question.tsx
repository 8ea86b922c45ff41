import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';

import type {Question} from '../../../domain/records';
import AmountQuestion from './amount-question';
import CategoryQuestion from './category-question';
import type {QuestionProps} from './question-props';
import TransferQuestion from './transfer-question';
import WalletQuestion from './wallet-question';

const QUESTIONS: Record<Question, ComponentType<QuestionProps>> = {
  category: CategoryQuestion,
  amount: AmountQuestion,
  wallet: WalletQuestion,
  transfer: TransferQuestion,
};

const BubbleQuestion = (props: QuestionProps) => {
  const Asked = QUESTIONS[props.entry.question ?? 'category'];
  return (
    <View style={styles.question}>
      <Divider />
      <Asked {...props} />
    </View>
  );
};

const styles = StyleSheet.create({question: {paddingTop: 6, gap: 8}});

export default BubbleQuestion;
