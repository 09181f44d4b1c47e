import { AFTER_SALES_CHUNKS } from './chunks/afterSales.js';
import { ASKING_CHUNKS } from './chunks/asking.js';
import { BAD_LINE_CHUNKS } from './chunks/badLine.js';
import { CHECKING_CHUNKS } from './chunks/checking.js';
import { CLOSING_CHUNKS } from './chunks/closing.js';
import { DELIVERY_CHUNKS } from './chunks/delivery.js';
import { GAINING_TIME_CHUNKS } from './chunks/gainingTime.js';
import { PAYMENT_CHUNKS } from './chunks/payments.js';
import { REFUSING_CHUNKS } from './chunks/refusing.js';
import { TRADING_CHUNKS } from './chunks/trading.js';

const CHUNK_TOPICS = [
	{ topicIt: 'Prendere tempo', items: GAINING_TIME_CHUNKS },
	{ topicIt: 'Verificare', items: CHECKING_CHUNKS },
	{ topicIt: 'Chiedere', items: ASKING_CHUNKS },
	{ topicIt: 'Trattare', items: TRADING_CHUNKS },
	{ topicIt: 'Dire di no con garbo', items: REFUSING_CHUNKS },
	{ topicIt: 'Chiudere', items: CLOSING_CHUNKS },
	{ topicIt: 'Consegne e trasporto', items: DELIVERY_CHUNKS },
	{ topicIt: 'Garanzia e reclami', items: AFTER_SALES_CHUNKS },
	{ topicIt: 'Pagamenti e aumenti', items: PAYMENT_CHUNKS },
	{ topicIt: 'Linea disturbata', items: BAD_LINE_CHUNKS },
];

export const CHUNK_ITEMS = CHUNK_TOPICS.flatMap(({ topicIt, items }) =>
	items.map((item) => ({ alternatives: [], ...item, topicIt }))
);
