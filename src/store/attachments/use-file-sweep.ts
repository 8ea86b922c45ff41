export const useFileSweep = (): void => {};
