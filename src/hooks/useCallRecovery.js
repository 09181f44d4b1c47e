// UNBUILT
export function useCallRecovery() {}
