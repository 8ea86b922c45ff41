import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {useOnce} from '../../components/use-once';
import {useFormat} from '../../context/language-provider';
import type {Entry} from '../../domain/records';
import {useFileSentenceMutation} from '../../store/chat';
import {useDeleteFiledMutation} from '../../store/filing';

interface Composing {
  text: string;
  setText(text: string): void;
  /** Adds to what is typed, so that nothing is overwritten. */
  append(words: string): void;
  send(): Promise<void>;
  /** The entry just sent, for as long as it can be undone. */
  sent: Entry | null;
  undo(): Promise<void>;
  forgetSent(): void;
}

export const useComposer = (onSent: () => void): Composing => {
  const {language} = useFormat();
  const [text, showText] = useState('');
  // A second tap can come before the next render, and must not see the sentence already sent.
  const latest = useRef('');
  const [sent, setSent] = useState<Entry | null>(null);
  const [fileSentence] = useFileSentenceMutation();
  const [deleteFiled] = useDeleteFiledMutation();

  const setText = (next: string): void => {
    latest.current = next;
    showText(next);
  };
  const append = (words: string): void =>
    setText([latest.current.trim(), words].filter(Boolean).join(' '));
  const forgetSent = useCallback(() => setSent(null), []);
  // Elsewhere the entry may be edited, and undoing it would then lose more than a sentence.
  useFocusEffect(useCallback(() => forgetSent, [forgetSent]));

  const send = useOnce(async () => {
    const sentence = latest.current;
    if (!sentence.trim()) {
      return;
    }
    const onStored = (entry: Entry): void => {
      // Whatever was typed while it was being stored stays.
      const now = latest.current;
      setText(
        now.startsWith(sentence) ? now.slice(sentence.length).trimStart() : now,
      );
      setSent(entry);
      onSent();
    };
    await fileSentence({text: sentence, language, onStored});
  });

  const undo = useOnce(async () => {
    if (
      sent &&
      !(await deleteFiled({ref: {entryId: sent.id}, kept: null})).error
    ) {
      setSent(null);
      append(sent.text);
    }
  });

  return {text, setText, append, send, sent, undo, forgetSent};
};
