import type english from '../en/lists';

export default {} satisfies typeof english;
