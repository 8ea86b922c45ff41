import {FormProvider, useForm} from 'react-hook-form';

import ActionButton from '../../components/action-button';
import TextField from '../../components/fields/text-field';
import Sheet from '../../components/sheet';
import {useOnce} from '../../components/use-once';
import {useFormat} from '../../context/language-provider';
import {useAddTimerMutation} from '../../store/timers';

interface Props {
  onClose(): void;
}

const NewTimerSheet = ({onClose}: Props) => {
  const {t} = useFormat();
  const form = useForm({defaultValues: {name: ''}});
  const [addTimer] = useAddTimerMutation();
  const start = useOnce(() =>
    form.handleSubmit(async ({name}) => {
      if (!(await addTimer(name)).error) {
        onClose();
      }
    })(),
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title={t('timers.add')}
        onDismiss={onClose}
        actions={
          <>
            <ActionButton label={t('common.cancel')} onPress={onClose} />
            <ActionButton
              mode="contained"
              label={t('timers.start')}
              onPress={start}
              testID="timer-create"
            />
          </>
        }>
        <TextField
          required
          autoFocus
          name="name"
          label={t('common.fields.name')}
          onSubmitEditing={start}
        />
      </Sheet>
    </FormProvider>
  );
};

export default NewTimerSheet;
