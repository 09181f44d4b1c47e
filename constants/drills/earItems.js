import { CAN_CANT_ITEMS } from './ear/canCant.js';
import { DATE_ITEMS } from './ear/date.js';
import { ED_ENDING_ITEMS } from './ear/edEnding.js';
import { INITIAL_H_ITEMS } from './ear/initialH.js';
import { PRICE_ITEMS } from './ear/price.js';
import { TEEN_TY_ITEMS } from './ear/teenTy.js';
import { TH_ITEMS } from './ear/th.js';
import { VOWEL_ITEMS } from './ear/vowel.js';
import { WEAK_FORM_ITEMS } from './ear/weakForm.js';

export const EAR_ITEMS = [
	...TEEN_TY_ITEMS,
	...VOWEL_ITEMS,
	...INITIAL_H_ITEMS,
	...TH_ITEMS,
	...CAN_CANT_ITEMS,
	...ED_ENDING_ITEMS,
	...WEAK_FORM_ITEMS,
	...PRICE_ITEMS,
	...DATE_ITEMS,
];
