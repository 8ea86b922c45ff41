import {useRef, useState} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';

import ActionButton from '../../../components/action-button';
import InputBox from '../../../components/fields/input-box';
import IconAction from '../../../components/icon-action';
import QuietText from '../../../components/quiet-text';
import Sheet from '../../../components/sheet';
import Text from '../../../components/text';
import {useFormat} from '../../../context/language-provider';
import {calculate, withOperator} from '../../../domain/calculator';
import {checkAmount} from '../../../domain/inputs';
import {formatPlainAmount} from '../../../domain/money';
import {layout, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  /** The amount to go on from. */
  cents: number | null;
  currency: string;
  onInsert(cents: number): void;
  onClose(): void;
}

// The phones' decimal keypads have none of these.
const KEYS = [
  {name: 'plus', icon: 'plus', operator: '+'},
  {name: 'minus', icon: 'minus', operator: '−'},
  {name: 'times', icon: 'close', operator: '×'},
] as const;

const CalculatorSheet = ({cents, currency, onInsert, onClose}: Props) => {
  const {t, language, money, problem} = useFormat();
  const {colors} = useJournalTheme();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(
    cents === null ? '' : formatPlainAmount(cents, language),
  );
  const [tried, setTried] = useState(false);
  const total = calculate(text, language);
  const amount = 'value' in total ? checkAmount(BigInt(total.value)) : total;
  // A total of zero is only a fault once the user wants to insert it.
  const judged = tried ? amount : total;
  return (
    <Sheet
      title={t('money.calculator.title')}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton label={t('common.cancel')} onPress={onClose} />
          <ActionButton
            mode="contained"
            label={t('money.calculator.insert')}
            onPress={() =>
              'value' in amount ? onInsert(amount.value) : setTried(true)
            }
            testID="calculator-insert"
          />
        </>
      }>
      <InputBox
        autoFocus
        multiline
        hideLabel
        inputMode="decimal"
        label={t('money.calculator.sum')}
        placeholder={t('money.calculator.example')}
        value={text}
        onChangeText={setText}
        inputRef={input}
        error={'problem' in judged ? problem(judged.problem) : undefined}
        testID="calculator-input"
      />
      <View style={layout.spread}>
        <View style={layout.wrap}>
          {KEYS.map(({name, icon, operator}) => (
            <IconAction
              key={name}
              mode="contained-tonal"
              icon={icon}
              color={colors.onSecondaryContainer}
              background={colors.secondaryContainer}
              label={t(`money.calculator.${name}`)}
              onPress={() => {
                setText(withOperator(text, operator));
                input.current?.focus();
              }}
              testID={`calculator-${name}`}
            />
          ))}
        </View>
        <View aria-live="polite" style={styles.total}>
          <QuietText variant="labelMedium" style={typography.right}>
            {t('money.calculator.total')}
          </QuietText>
          <Text
            variant="titleLarge"
            testID="calculator-total"
            style={[typography.figure, typography.right]}>
            {'value' in total ? money(total.value, currency) : '–'}
          </Text>
        </View>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({total: {flexGrow: 1, flexShrink: 1}});

export default CalculatorSheet;
