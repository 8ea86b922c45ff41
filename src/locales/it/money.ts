import type english from '../en/money';

export default {} satisfies typeof english;
