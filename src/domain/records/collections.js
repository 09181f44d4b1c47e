// The names of the record collections. They are part of the stored format and of firestore.rules.

export const CALLS = 'calls';
export const CALL_DETAILS = 'callDetails';
export const DIFFICULTIES = 'difficulties';
export const DRILL_POOLS = 'drillPools';
export const DRILL_SESSIONS = 'drillSessions';
export const ENTITLEMENTS = 'entitlements';
export const FLAGS = 'flags';
export const MISTAKES = 'mistakes';
export const PROFILES = 'profiles';
export const REHEARSALS = 'rehearsals';
export const REPAIR_CARDS = 'repairCards';
export const REPAIR_SESSIONS = 'repairSessions';

/** In upload order: a record follows those that it refers to, and a call's summary marks its debrief as complete. */
export const BACKUP_COLLECTIONS = [
	PROFILES,
	DIFFICULTIES,
	MISTAKES,
	REPAIR_CARDS,
	CALL_DETAILS,
	CALLS,
	REPAIR_SESSIONS,
	DRILL_SESSIONS,
	DRILL_POOLS,
	REHEARSALS,
];

export const COLLECTIONS = [...BACKUP_COLLECTIONS, ENTITLEMENTS, FLAGS];

/** The mistakes and the call details hold most of the bytes, and Home needs neither. */
export const LAUNCH_COLLECTIONS = COLLECTIONS.filter((name) => name !== MISTAKES && name !== CALL_DETAILS);

export const ENTITLEMENT_RECORD_ID = 'current';
