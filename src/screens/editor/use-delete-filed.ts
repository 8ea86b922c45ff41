import {type Choice, useAsk} from '../../context/ask';
import {useFormat} from '../../context/language-provider';
import type {Filed, FiledRef} from '../../domain/draft';
import {useDeleteFiledMutation} from '../../store/filing';

type Pair = Pick<Filed, 'entry'> & Partial<Filed>;

const recordOf = ({
  entry,
  transaction,
  session,
}: Pair): 'Transaction' | 'Session' | 'Job' | null => {
  if (transaction || session) {
    return transaction ? 'Transaction' : 'Session';
  }
  return entry?.category === 'work' && entry.linkedId ? 'Job' : null;
};

const subjectOf = (ref: FiledRef): 'entry' | 'transaction' | 'session' => {
  if ('entryId' in ref) {
    return 'entry';
  }
  return 'transactionId' in ref ? 'transaction' : 'session';
};

/** Asks, about the other half of a linked pair too, then deletes. Gives whether it did. */
export const useDeleteFiled = (): ((
  ref: FiledRef,
  filed: Pair,
) => Promise<boolean>) => {
  const {t} = useFormat();
  const ask = useAsk();
  const [deleteFiled] = useDeleteFiledMutation();

  return async (ref, filed) => {
    const subject = subjectOf(ref);
    const record = recordOf(filed);
    // The entry behind a form has no sentence, so there is nothing of it to keep.
    const other =
      record &&
      filed.entry?.origin === 'chat' &&
      (subject === 'entry' ? record : 'Entry');
    const keep: Choice<'entry' | 'record'>[] = other
      ? [
          {
            value: other === 'Entry' ? 'entry' : 'record',
            label: t(`editor.remove.keep${other}`),
            testID: 'delete-keep',
          },
        ]
      : [];
    const choice = await ask({
      title: t(`editor.remove.${subject}`),
      message: t(other ? `editor.remove.also${other}` : 'editor.remove.final'),
      choices: [
        ...keep,
        {
          value: 'all',
          label: t(other ? 'editor.remove.both' : 'common.delete'),
          destructive: true,
          testID: 'delete-confirm',
        },
      ],
    });
    return (
      choice !== null &&
      !(await deleteFiled({ref, kept: choice === 'all' ? null : choice})).error
    );
  };
};
