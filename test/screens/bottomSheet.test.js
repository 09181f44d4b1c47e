import DraggableSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import BottomSheet from '../../src/components/ui/BottomSheet.js';
import { AppearanceProvider } from '../../src/context/AppearanceContext.js';
import { ServicesProvider } from '../../src/context/ServicesContext.js';
import { NAVY_SHEET_PALETTE } from '../../src/styles/palettes.js';
import { advanceTime } from '../support/interactions.js';
import { createTestServices } from '../support/testServices.js';

async function renderSheet(props) {
	const onClose = jest.fn();
	render(
		<ServicesProvider services={createTestServices()}>
			<AppearanceProvider>
				<BottomSheet title="Appunti" onClose={onClose} {...props} />
			</AppearanceProvider>
		</ServicesProvider>
	);
	await advanceTime(0);
	return { onClose, title: screen.getByRole('heading', { name: 'Appunti' }) };
}

describe('BottomSheet', () => {
	it.each([
		['the Android back button', 'requestClose'],
		['the escape gesture of VoiceOver', 'accessibilityEscape'],
	])('closes on %s', async (_, eventName) => {
		const { onClose, title } = await renderSheet();

		fireEvent(title, eventName);

		expect(onClose).toHaveBeenCalledTimes(1);
	});

	it('reopens when onClose leaves it mounted', async () => {
		const expandSheet = jest.spyOn(DraggableSheet.prototype, 'expand');
		const { title } = await renderSheet();

		fireEvent(title, 'requestClose');

		expect(expandSheet).toHaveBeenCalledTimes(1);
	});

	it('uses the palette prop instead of the theme', async () => {
		const { title } = await renderSheet({ palette: NAVY_SHEET_PALETTE });

		expect(title).toHaveStyle({ color: NAVY_SHEET_PALETTE.text });
	});
});
