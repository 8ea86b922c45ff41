import {FormProvider, useForm} from 'react-hook-form';

import ActionButton from '../../../components/action-button';
import ChoiceField from '../../../components/fields/choice-field';
import TextField from '../../../components/fields/text-field';
import QuietText from '../../../components/quiet-text';
import Sheet from '../../../components/sheet';
import {useOnce} from '../../../components/use-once';
import {useFormat} from '../../../context/language-provider';
import {isNameTaken} from '../../../domain/exercise-search';
import {type Exercise, type Muscle, MUSCLES} from '../../../domain/records';
import {
  type ExerciseValues,
  useExercisesQuery,
  useSaveExerciseMutation,
} from '../../../store/training';

export type ExerciseStart = Omit<ExerciseValues, 'muscle'> & {muscle?: Muscle};

interface Props {
  start: ExerciseStart;
  onSaved(exercise: Exercise): void;
  /** Also called after saving. */
  onClose(): void;
}

/** Adds a custom exercise, or edits one. */
const ExerciseSheet = ({
  start: {id, name, muscle},
  onSaved,
  onClose,
}: Props) => {
  const {t, problem} = useFormat();
  const {data: exercises = []} = useExercisesQuery();
  const [saveExercise] = useSaveExerciseMutation();
  const form = useForm<
    Omit<ExerciseValues, 'muscle'> & {muscle: Muscle | null},
    unknown,
    ExerciseValues
  >({defaultValues: {id, name, muscle: muscle ?? null}});

  const save = useOnce(
    form.handleSubmit(async values => {
      const {data} = await saveExercise(values);
      if (data) {
        onClose();
        onSaved(data);
      }
    }),
  );

  return (
    <FormProvider {...form}>
      <Sheet
        title={t(id ? 'training.catalogue.edit' : 'training.catalogue.new')}
        onDismiss={form.formState.isDirty ? undefined : onClose}
        actions={
          <>
            <ActionButton label={t('common.cancel')} onPress={onClose} />
            <ActionButton
              mode="contained"
              label={t('common.save')}
              onPress={() => save()}
              testID="exercise-save"
            />
          </>
        }>
        <TextField
          required
          autoFocus={!name}
          name="name"
          label={t('common.fields.name')}
          testID="field-exerciseName"
          check={typed =>
            isNameTaken(exercises, {id, name: typed})
              ? problem({reason: 'nameTaken'})
              : undefined
          }
        />
        <QuietText>{t('training.catalogue.chatKnows')}</QuietText>
        <ChoiceField
          required
          name="muscle"
          label={t('training.catalogue.muscle')}
          options={MUSCLES.map(value => ({
            value,
            label: t(`training.muscles.${value}`),
            testID: `muscle-${value}`,
          }))}
        />
      </Sheet>
    </FormProvider>
  );
};

export default ExerciseSheet;
