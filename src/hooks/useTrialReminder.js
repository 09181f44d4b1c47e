// UNBUILT
export function useTrialReminder() {}
