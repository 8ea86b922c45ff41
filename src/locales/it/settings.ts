import type english from '../en/settings';

export default {} satisfies typeof english;
