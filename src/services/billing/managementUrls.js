/** The store pages that list a store account's subscriptions, by platform. */
export const MANAGEMENT_URLS = {
	ios: 'https://apps.apple.com/account/subscriptions',
	android: 'https://play.google.com/store/account/subscriptions',
};
