import {StyleSheet, View} from 'react-native';

import Icon from '../../../components/icon';
import IconAction from '../../../components/icon-action';
import Text from '../../../components/text';
import Touchable from '../../../components/touchable';
import {useFormat} from '../../../context/language-provider';
import {layout, paint} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';

interface Props {
  /** Null where the sentence named no exercise. */
  name: string | null;
  onChange(): void;
  onRemove(): void;
}

const BlockTitle = ({name, onChange, onRemove}: Props) => {
  const {t} = useFormat();
  const {ink} = useJournalTheme().accents.training;
  const title = name ?? t('training.chooseExercise');
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name ? t('training.changeExercise', {name}) : title}
        onPress={onChange}
        testID="change-exercise"
        style={[layout.fill, layout.touchable, styles.title]}>
        <View style={styles.row}>
          <Text variant="titleMedium" style={[layout.shrink, paint.ink(ink)]}>
            {title}
          </Text>
          <Icon source="menu-down" size={22} color={ink} />
        </View>
      </Touchable>
      <IconAction
        icon="delete-outline"
        label={t('training.removeExercise', {
          name: name ?? t('training.sets.unnamed'),
        })}
        onPress={onRemove}
        testID="remove-exercise"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {paddingLeft: 16},
});

export default BlockTitle;
