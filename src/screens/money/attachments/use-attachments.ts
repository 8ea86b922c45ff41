import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {useOnce} from '../../../components/use-once';
import type {PhotoSource, PickRefusal} from '../../../device/picked-file';
import {picker} from '../../../device/picker';
import {openPdf} from '../../../device/sharing';
import type {Draft} from '../../../domain/draft';
import type {StoredFile} from '../../../domain/records';
import {useKeepPickedFileMutation} from '../../../store/attachments';

export type Source = PhotoSource | 'pdf';
type Trouble = PickRefusal | 'no-viewer' | 'unreadable';

interface Attaching {
  files: StoredFile[];
  adding: boolean;
  /** Why the last action did nothing. */
  trouble: Trouble | null;
  add(source: Source): Promise<void>;
  remove(file: StoredFile): void;
  showPdf(file: StoredFile): Promise<void>;
}

const unreadable = (): 'unreadable' => 'unreadable';

export const useAttachments = (): Attaching => {
  const {control, getValues, setValue} = useFormContext<Draft>();
  const files = useWatch({control, name: 'attachments'});
  const [adding, setAdding] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [keepPickedFile] = useKeepPickedFileMutation();

  const setFiles = (next: StoredFile[]): void =>
    setValue('attachments', next, {shouldDirty: true});

  const add = useOnce(async (source: Source) => {
    setTrouble(null);
    setAdding(true);
    const picking = source === 'pdf' ? picker.pdf() : picker.photo(source);
    const picked = await picking.catch(unreadable);
    if (typeof picked === 'string') {
      setTrouble(picked);
    } else if (picked) {
      const kind = source === 'pdf' ? 'pdf' : 'image';
      const {data: file} = await keepPickedFile({...picked, kind});
      if (file) {
        setFiles([...getValues('attachments'), file]);
      }
    }
    setAdding(false);
  });

  const remove = ({localUri}: StoredFile): void => {
    setTrouble(null);
    setFiles(getValues('attachments').filter(it => it.localUri !== localUri));
  };

  const showPdf = useOnce(async ({localUri}: StoredFile) => {
    const outcome = await openPdf(localUri).catch(unreadable);
    setTrouble(outcome === 'opened' ? null : outcome);
  });

  return {files, adding, trouble, add, remove, showPdf};
};
