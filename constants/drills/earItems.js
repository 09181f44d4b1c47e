import { CAN_CANT_ITEMS } from './ear/canCant.js';
import { DATE_ITEMS } from './ear/date.js';
import { ED_ENDING_ITEMS } from './ear/edEnding.js';
import { INITIAL_H_ITEMS } from './ear/initialH.js';
import { PRICE_ITEMS } from './ear/price.js';
import { TEEN_TY_ITEMS } from './ear/teenTy.js';
import { TH_ITEMS } from './ear/th.js';
import { VOWEL_ITEMS } from './ear/vowel.js';
import { WEAK_FORM_ITEMS } from './ear/weakForm.js';

// The keys are stored in `drillSession.contrastResults`.
export const EAR_CONTRASTS = {
	teenTy: { label: '13 o 30', items: TEEN_TY_ITEMS },
	vowel: { label: '«Ship» o «sheep»', items: VOWEL_ITEMS },
	initialH: { label: '«Hair» o «air»', items: INITIAL_H_ITEMS },
	th: { label: '«Three» o «free»', items: TH_ITEMS },
	canCant: { label: '«Can» o «can’t»', items: CAN_CANT_ITEMS },
	edEnding: { label: 'Passato in «-ed»', items: ED_ENDING_ITEMS },
	weakForm: { label: 'Parole mangiate', items: WEAK_FORM_ITEMS },
	price: { label: 'Prezzi', items: PRICE_ITEMS },
	date: { label: 'Date', items: DATE_ITEMS },
};

export const EAR_ITEMS = Object.entries(EAR_CONTRASTS).flatMap(([contrastId, { items }]) =>
	items.map((item) => ({ ...item, contrastId }))
);
