import {readNumeral} from '../../domain/numerals';
import {fold} from '../../domain/text';

/** A word, a run of digits or a mark, before the lexicon is consulted. */
export interface Piece {
  text: string;
  kind: 'word' | 'digits' | 'mark';
  /** No space parts it from the piece before. */
  glued: boolean;
}

const PIECE =
  /(\s*)(?:((?:\d{1,3} (?=0\d\d\b)|(?<=[$£€])\.)?\d+(?:[.,']\d+)*)|(\p{L}+(?:'t\b)?)|(\S))/gu;

// Hyphens and apostrophes inside words only part them: "check-up", "l'affitto", "40-minute".
const JOINER = /([a-z])[-'](?!t\b)(?=[a-z\d])|(\d)-(?=[a-z])|[\ufe0f\u200d]/g;

export const splitPieces = (text: string): Piece[] => {
  const folded = fold(text)
    .replace(/\s+/g, ' ')
    .replace(/[\u2013\u2014]/g, '-')
    .replace(JOINER, '$1$2 ')
    .trim();
  const pieces: Piece[] = [];
  for (let match = PIECE.exec(folded); match; match = PIECE.exec(folded)) {
    const glued = match[1] === '' && pieces.length > 0;
    const digits = match[2];
    const word = match[3];
    if (word) {
      pieces.push({text: word.replace("'", ''), kind: 'word', glued});
    } else if (!digits) {
      pieces.push({text: match[4] ?? '', kind: 'mark', glued});
    } else if (readNumeral(digits)) {
      pieces.push({text: digits, kind: 'digits', glued});
    } else {
      // No numeral has these marks: it is a date or a list, "12.03.27" or "12,10,8".
      digits.split(/(\D)/).forEach((part, at) =>
        pieces.push({
          text: part,
          kind: at % 2 ? 'mark' : 'digits',
          glued: glued || at > 0,
        }),
      );
    }
  }
  return pieces;
};

/** A name as the lexicon would list it. */
export const entryFor = (name: string): string =>
  splitPieces(name)
    .map(piece => piece.text)
    .join('_');
