import {type ReactNode, useCallback, useState} from 'react';

import {type Ask, AskContext, type Asking} from '../context/ask';
import {useFormat} from '../context/language-provider';
import ActionButton from './action-button';
import QuietText from './quiet-text';
import Sheet from './sheet';

interface Props {
  children: ReactNode;
}

interface Open extends Asking<unknown> {
  /** Takes the index of the choice, or null. */
  answer(index: number | null): void;
}

const AskProvider = ({children}: Props) => {
  const {t} = useFormat();
  const [open, setOpen] = useState<Open | null>(null);
  const ask = useCallback<Ask>(
    asking =>
      new Promise(resolve =>
        setOpen({
          ...asking,
          answer: index => {
            setOpen(null);
            resolve(
              index === null ? null : asking.choices[index]?.value ?? null,
            );
          },
        }),
      ),
    [],
  );
  return (
    <AskContext value={ask}>
      {children}
      {open && (
        <Sheet
          title={open.title}
          onDismiss={() => open.answer(null)}
          actions={
            <>
              <ActionButton
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => open.answer(null)}
              />
              {open.choices.map(({label, destructive, testID}, index) => (
                <ActionButton
                  key={label}
                  mode="tonal"
                  label={label}
                  destructive={destructive}
                  testID={testID}
                  onPress={() => open.answer(index)}
                />
              ))}
            </>
          }>
          {open.message ? (
            <QuietText variant="bodyLarge">{open.message}</QuietText>
          ) : null}
        </Sheet>
      )}
    </AskContext>
  );
};

export default AskProvider;
