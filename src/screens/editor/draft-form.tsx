import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import CategoryPill from '../../components/category-pill';
import CategorySheet from '../../components/category-sheet';
import FormScreen from '../../components/form-screen';
import {useAsk} from '../../context/ask';
import {useFormat} from '../../context/language-provider';
import {shareText} from '../../device/sharing';
import type {Category} from '../../domain/categories';
import type {Draft, Filed, FiledRef} from '../../domain/draft';
import {
  useRecategoriseMutation,
  useSaveDraftMutation,
} from '../../store/filing';
import {layout} from '../../styles';
import {CATEGORY_VIEWS} from '../categories/views';
import {useUnsavedFiles} from '../money/attachments/use-unsaved-files';
import OriginalSentence from './original-sentence';
import SharedFields from './shared-fields';
import {useDeleteFiled} from './use-delete-filed';

interface Props {
  filed: Filed;
  draft: Draft;
  filedRef: FiledRef | null;
  timerId?: string;
}

/** What saving would delete, because the draft's category has no place for it. */
const lossOf = ({
  category,
  unpaid,
  attachments,
  sets,
}: Draft): 'attachments' | 'sets' | null => {
  if (attachments.length > 0 && (category !== 'money' || unpaid)) {
    return 'attachments';
  }
  return sets.length > 0 && category !== 'training' ? 'sets' : null;
};

const DraftForm = ({filed, draft, filedRef, timerId}: Props) => {
  const {t, language, today} = useFormat();
  const ask = useAsk();
  const form = useForm<Draft>({defaultValues: draft});
  useUnsavedFiles(form);
  const category = useWatch({control: form.control, name: 'category'});
  const [choosing, setChoosing] = useState(false);
  const [recategorise] = useRecategoriseMutation();
  const [saveDraft] = useSaveDraftMutation();
  const deleteFiled = useDeleteFiled();
  const {Fields, shows} = CATEGORY_VIEWS[category];
  const {entry} = filed;

  const changeCategory = async (chosen: Category): Promise<void> => {
    const {data} = await recategorise({
      draft: form.getValues(),
      category: chosen,
      today: entry?.writtenOn ?? today,
      language,
    });
    if (data) {
      form.reset(data, {keepDefaultValues: true});
    }
  };

  const save = async (values: Draft): Promise<boolean> => {
    const loss = lossOf(values);
    const agreed =
      !loss ||
      (await ask({
        title: t(`editor.drop.${loss}`),
        message: t(`editor.drop.${loss}Message`),
        choices: [
          {value: true, label: t('editor.drop.confirm'), destructive: true},
        ],
      }));
    return (
      Boolean(agreed) &&
      !(await saveDraft({ref: filedRef, draft: values, timerId})).error
    );
  };

  const share = {
    label: t('editor.share'),
    icon: 'share-variant-outline',
    onPress: () => shareText(form.getValues('text')),
  };

  return (
    <FormScreen
      title={t(filedRef ? 'editor.editTitle' : `editor.newTitle.${category}`)}
      form={form}
      onSave={save}
      onDelete={filedRef ? () => deleteFiled(filedRef, filed) : undefined}
      menu={filedRef && category === 'note' ? [share] : []}>
      {entry?.origin === 'chat' && <OriginalSentence entry={entry} />}
      <View style={layout.wrap}>
        <CategoryPill
          category={category}
          trailingIcon="menu-down"
          spoken={t('editor.changeCategory', {
            category: t(`common.categories.${category}`),
          })}
          onPress={() => setChoosing(true)}
          testID="change-category"
        />
      </View>
      <View key={category} style={layout.stack}>
        <Fields />
        <SharedFields except={shows} />
      </View>
      {choosing && (
        <CategorySheet
          title={t('editor.category')}
          selected={category}
          onChoose={changeCategory}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormScreen>
  );
};

export default DraftForm;
