import LoadState from '../../components/load-state';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import type {ScreenProps} from '../../routes';
import {useOpenDraftQuery} from '../../store/filing';
import DraftForm from './draft-form';

type Props = ScreenProps<'Editor'>;

/** The Entry Editor, and with nothing to edit each category's blank form. */
const Editor = ({route: {params, key}}: Props) => {
  const {t, language} = useFormat();
  const ref = 'ref' in params ? params.ref : null;
  const {timerId, ...start} =
    'blank' in params
      ? params.blank
      : {category: 'note' as const, timerId: undefined};
  const opened = useOpenDraftQuery({ref, start, language, visit: key});
  return opened.data ? (
    <DraftForm {...opened.data} filedRef={ref} timerId={timerId} />
  ) : (
    <Screen title={t('editor.editTitle')}>
      <LoadState query={opened} />
    </Screen>
  );
};

export default Editor;
