import {StyleSheet, View} from 'react-native';

import EmptyState from '../../components/empty-state';
import Pill from '../../components/pill';
import {useFormat} from '../../context/language-provider';
import {CATEGORY_ICONS} from '../../themes/icons';
import {useJournalTheme} from '../../themes/theme';

interface Props {
  onTry(sentence: string): void;
}

const EXAMPLES = ['money', 'training', 'work'] as const;

const FirstSteps = ({onTry}: Props) => {
  const {t} = useFormat();
  const {accents} = useJournalTheme();
  return (
    <EmptyState
      icon="message-text-outline"
      title={t('chat.welcome')}
      hint={t('chat.welcomeHint')}>
      <View style={styles.examples}>
        {EXAMPLES.map(category => (
          <Pill
            key={category}
            label={t(`chat.examples.${category}`)}
            icon={CATEGORY_ICONS[category]}
            accent={accents[category]}
            onPress={() => onTry(t(`chat.examples.${category}`))}
          />
        ))}
      </View>
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  examples: {alignItems: 'center', maxWidth: '100%'},
});

export default FirstSteps;
