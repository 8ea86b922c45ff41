import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from 'react-hook-form';
import {ScrollView} from 'react-native';

import {useAsk} from '../context/ask';
import {useFormat} from '../context/language-provider';
import {layout} from '../styles';
import ActionButton from './action-button';
import OverflowMenu, {type MenuAction} from './overflow-menu';
import Screen from './screen';
import {useOnce} from './use-once';

/** Gives true once its work is stored, and the form then closes. */
type Closing<Args extends unknown[]> = (...args: Args) => Promise<boolean>;

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: Closing<[Values]>;
  /** It asks first. */
  onDelete?: Closing<[]>;
  menu?: MenuAction[];
  children: ReactNode;
}

const FormScreen = <Values extends FieldValues>({
  title,
  form,
  onSave,
  onDelete,
  menu = [],
  children,
}: Props<Values>) => {
  const {t} = useFormat();
  const ask = useAsk();
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({data}) => {
    const leave =
      finished.current ||
      (await ask({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        cancelLabel: t('common.discard.stay'),
        choices: [
          {value: true, label: t('common.discard.confirm'), destructive: true},
        ],
      }));
    if (leave) {
      navigation.dispatch(data.action);
    }
  });

  const closeAfter = useOnce(async (work: Closing<[]>) => {
    if (!finished.current && (await work())) {
      finished.current = true;
      navigation.goBack();
    }
  });
  const save = form.handleSubmit(values => closeAfter(() => onSave(values)));
  const actions = onDelete
    ? [
        ...menu,
        {
          label: t('common.delete'),
          icon: 'delete-outline',
          onPress: () => closeAfter(onDelete),
          testID: 'form-delete',
        },
      ]
    : menu;

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        actions={
          <>
            <ActionButton
              mode="contained"
              label={t('common.save')}
              onPress={() => save()}
              maxFontSizeMultiplier={1.3}
              testID="form-save"
            />
            {actions.length > 0 && <OverflowMenu actions={actions} />}
          </>
        }>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.page}>
          {children}
        </ScrollView>
      </Screen>
    </FormProvider>
  );
};

export default FormScreen;
