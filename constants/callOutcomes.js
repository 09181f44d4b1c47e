export const CALL_OUTCOMES = {
	achieved: { label: 'Obiettivo raggiunto', tone: 'success' },
	partial: { label: 'Obiettivo raggiunto in parte', tone: 'accent' },
	missed: { label: 'Obiettivo non raggiunto', tone: 'warning' },
	outsideLimit: { label: 'Oltre il tuo limite', tone: 'danger' },
};
