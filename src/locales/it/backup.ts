import type english from '../en/backup';

export default {} satisfies typeof english;
