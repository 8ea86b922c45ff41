import {remembering} from '../../domain/memo';
import {fold} from '../../domain/text';
import {nearby, type Sentence, type Token} from '../text/token';

const LONGEST_NAME = 3;

// Capitals are no help: dictation and quick typing leave them out.
const isName = (token: Token): boolean =>
  token.kind === 'word' &&
  !token.listed &&
  !token.tense &&
  token.text.length > 2;

const isIntroduced = (token: Token): boolean => {
  const {prev} = token;
  const lead = prev.text === ':' || prev.text === '.' ? prev.prev : prev;
  const isLinked = prev.is.for || prev.is.to || prev.is.with;
  return !!(
    lead.is.client ||
    prev.is.paperwork ||
    (isLinked &&
      nearby(prev, 'prev', 4, it => it.is.dealing || it.is.paperwork)) ||
    (token.next.is.paperwork && !prev.is.article)
  );
};

/** The client's name, as it was typed. */
export const readClient = ({tokens}: Sentence, text: string): string | null => {
  const typed = remembering(
    (folded: string) =>
      text
        .normalize('NFC')
        .match(/\p{L}+/gu)
        ?.find(word => fold(word) === folded) ?? folded,
  );
  // Many surnames are everyday words, which only a capital tells apart: "cliente Conti".
  const isSurname = (token: Token): boolean =>
    !!token.prev.is.client &&
    !token.is.stop &&
    !token.claimed &&
    !token.is.client &&
    /^\p{Lu}\p{Ll}/u.test(typed(token.text));
  const first =
    tokens.find(
      token => token.prev.is.client && (isName(token) || isSurname(token)),
    ) ?? tokens.find(token => isName(token) && isIntroduced(token));
  if (!first) {
    return null;
  }
  const words = [first];
  for (
    let token = first.next;
    isName(token) && words.length < LONGEST_NAME;
    token = token.next
  ) {
    words.push(token);
  }
  return words.map(word => typed(word.text)).join(' ');
};
