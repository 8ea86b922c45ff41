const CLOSING_MS = 150;

/** A dialog holds the focus until it has left the screen, and iOS drops any other that opens or closes meanwhile. */
export const afterDialog = (work: () => void): void => {
  setTimeout(work, CLOSING_MS);
};
