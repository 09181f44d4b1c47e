import { ASKING_CHUNKS } from './chunks/asking.js';
import { CHECKING_CHUNKS } from './chunks/checking.js';
import { CLOSING_CHUNKS } from './chunks/closing.js';
import { GAINING_TIME_CHUNKS } from './chunks/gainingTime.js';
import { REFUSING_CHUNKS } from './chunks/refusing.js';
import { TRADING_CHUNKS } from './chunks/trading.js';

export const CHUNK_FUNCTIONS = {
	gainingTime: { label: 'Prendere tempo', tone: 'warning', items: GAINING_TIME_CHUNKS },
	checking: { label: 'Verificare', tone: 'violet', items: CHECKING_CHUNKS },
	asking: { label: 'Chiedere', tone: 'success', items: ASKING_CHUNKS },
	trading: { label: 'Trattare', tone: 'accent', items: TRADING_CHUNKS },
	refusing: { label: 'Dire di no con garbo', tone: 'warning', items: REFUSING_CHUNKS },
	closing: { label: 'Chiudere', tone: 'success', items: CLOSING_CHUNKS },
};

export const CHUNK_ITEMS = Object.entries(CHUNK_FUNCTIONS).flatMap(([functionId, { items }]) =>
	items.map((item) => ({ alternatives: [], ...item, functionId }))
);
