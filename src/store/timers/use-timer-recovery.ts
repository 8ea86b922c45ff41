export const useTimerRecovery = (): void => {};
