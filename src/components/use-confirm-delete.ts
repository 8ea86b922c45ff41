import {useAsk} from '../context/ask';
import {useFormat} from '../context/language-provider';

/** Asks whether to delete something, and gives the answer. */
export const useConfirmDelete = (): ((
  title: string,
  message: string,
) => Promise<boolean>) => {
  const {t} = useFormat();
  const ask = useAsk();
  return async (title, message) =>
    (await ask({
      title,
      message,
      choices: [
        {
          value: true,
          label: t('common.delete'),
          destructive: true,
          testID: 'delete-confirm',
        },
      ],
    })) !== null;
};
