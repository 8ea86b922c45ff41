import {useForm} from 'react-hook-form';

import TextField from '../../../components/fields/text-field';
import FormScreen from '../../../components/form-screen';
import {useConfirmDelete} from '../../../components/use-confirm-delete';
import {useFormat} from '../../../context/language-provider';
import {
  type RoutineValues,
  useDeleteRoutineMutation,
  useSaveRoutineMutation,
} from '../../../store/training';
import RoutineExercises from './routine-exercises';

interface Props {
  start: RoutineValues;
}

const RoutineEditor = ({start}: Props) => {
  const {t} = useFormat();
  const confirmDelete = useConfirmDelete();
  const form = useForm<RoutineValues>({defaultValues: start});
  const [saveRoutine] = useSaveRoutineMutation();
  const [deleteRoutine] = useDeleteRoutineMutation();
  const {id} = start;

  const remove = async (routineId: string): Promise<boolean> => {
    const agreed = await confirmDelete(
      t('training.routines.remove'),
      t('training.routines.removeMessage'),
    );
    return agreed && !(await deleteRoutine(routineId)).error;
  };

  return (
    <FormScreen
      title={t(id ? 'training.routines.edit' : 'training.routines.new')}
      form={form}
      onSave={async values => !(await saveRoutine(values)).error}
      onDelete={id ? () => remove(id) : undefined}>
      <TextField required name="name" label={t('common.fields.name')} />
      <RoutineExercises />
    </FormScreen>
  );
};

export default RoutineEditor;
