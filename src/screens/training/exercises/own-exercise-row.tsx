import {StyleSheet, View} from 'react-native';

import IconAction from '../../../components/icon-action';
import ListRow from '../../../components/list-row';
import {useConfirmDelete} from '../../../components/use-confirm-delete';
import {useFormat} from '../../../context/language-provider';
import type {Exercise} from '../../../domain/records';
import {useDeleteExerciseMutation} from '../../../store/training';
import {layout} from '../../../styles';

interface Props {
  exercise: Exercise;
  onEdit(): void;
}

const OwnExerciseRow = ({exercise: {id, name}, onEdit}: Props) => {
  const {t} = useFormat();
  const confirmDelete = useConfirmDelete();
  const [deleteExercise] = useDeleteExerciseMutation();

  const remove = async (): Promise<void> => {
    const agreed = await confirmDelete(
      t('training.catalogue.remove', {name}),
      t('training.catalogue.removeMessage'),
    );
    if (agreed) {
      await deleteExercise(id);
    }
  };

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <ListRow
          title={name}
          description={t('training.catalogue.own')}
          onPress={onEdit}
        />
      </View>
      <IconAction
        icon="delete-outline"
        label={`${t('common.delete')} ${name}`}
        onPress={remove}
        testID="delete-exercise"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 8},
});

export default OwnExerciseRow;
