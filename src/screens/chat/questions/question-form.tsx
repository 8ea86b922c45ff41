import type {ReactNode} from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import ActionButton from '../../../components/action-button';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {layout} from '../../../styles';

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onAnswer(): void;
  /** In place of "File it". */
  confirmLabel?: string;
  /** The other ways to answer. */
  otherwise?: ReactNode;
  children?: ReactNode;
}

const QuestionForm = <Values extends FieldValues>({
  title,
  form,
  onAnswer,
  confirmLabel,
  otherwise,
  children,
}: Props<Values>) => {
  const {t} = useFormat();
  return (
    <FormProvider {...form}>
      <View style={styles.form}>
        <Text variant="titleSmall">{title}</Text>
        {children}
        <View style={layout.wrap}>
          <ActionButton
            mode="contained"
            label={confirmLabel ?? t('chat.ask.confirm')}
            onPress={() => onAnswer()}
            testID="question-confirm"
          />
          {otherwise}
        </View>
      </View>
    </FormProvider>
  );
};

const styles = StyleSheet.create({form: {gap: 8, paddingBottom: 8}});

export default QuestionForm;
