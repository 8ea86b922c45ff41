import {type Choice, useAsk} from '../../../context/ask';
import {useFormat} from '../../../context/language-provider';
import {type JobActivity, useDeleteJobMutation} from '../../../store/work';

/** Asks, also about the sentence that the job came from, then deletes. Gives whether it did. */
export const useDeleteJob = (): ((job: JobActivity) => Promise<boolean>) => {
  const {t} = useFormat();
  const ask = useAsk();
  const [deleteJob] = useDeleteJobMutation();

  return async ({job, origin}) => {
    const fromChat = origin?.origin === 'chat';
    const keep: Choice<boolean> = {
      value: true,
      label: t('editor.remove.keepEntry'),
      testID: 'delete-keep',
    };
    const all: Choice<boolean> = {
      value: false,
      label: t(fromChat ? 'editor.remove.both' : 'common.delete'),
      destructive: true,
      testID: 'delete-confirm',
    };
    const stays = t('work.job.removeMessage');
    const keepEntry = await ask({
      title: t('work.job.remove'),
      message: fromChat ? `${stays}\n\n${t('editor.remove.alsoEntry')}` : stays,
      choices: fromChat ? [keep, all] : [all],
    });
    return (
      keepEntry !== null && !(await deleteJob({jobId: job.id, keepEntry})).error
    );
  };
};
