// UNBUILT
export function useDailyReminder() {}
