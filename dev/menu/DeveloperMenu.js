import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppButton from '../../src/components/ui/AppButton.js';
import AppText from '../../src/components/ui/AppText.js';
import BottomSheet from '../../src/components/ui/BottomSheet.js';
import ChoiceChip from '../../src/components/ui/ChoiceChip.js';
import { AppearanceProvider } from '../../src/context/AppearanceContext.js';
import { ServicesProvider } from '../../src/context/ServicesContext.js';
import { layouts } from '../../src/styles/layouts.js';
import { LEARNER_LINES } from '../../test/fakes/learnerLines.js';
import { buildMenuSections } from './menuSections.js';
import SpeakLineForm from './SpeakLineForm.js';

// Speech in the first buffer counts as truncated, and the debrief would skip the mistakes at its edges.
const LEADING_SILENCE_MS = 500;

function MenuSection({ section, selectedLabel = section.options[0].label, onSelect }) {
	return (
		<View style={layouts.tightStack}>
			<AppText variant="secondaryStrong">{section.title}</AppText>
			<View style={layouts.wrappingRow}>
				{section.options.map((option) => (
					<ChoiceChip
						key={option.label}
						label={option.label}
						isSelected={Boolean(section.isSetting) && option.label === selectedLabel}
						onPress={() => onSelect(option)}
					/>
				))}
			</View>
		</View>
	);
}

export default function DeveloperMenu({ devControls }) {
	const [isOpen, setIsOpen] = useState(false);
	const [selectedLabelsByTitle, setSelectedLabelsByTitle] = useState({});
	const [spokenLineCount, setSpokenLineCount] = useState(0);

	function selectOption(section, option) {
		option.onSelect();
		setSelectedLabelsByTitle({ ...selectedLabelsByTitle, [section.title]: option.label });
		setIsOpen(false);
	}

	function speakLine(line) {
		devControls.services.microphone.speakLine(line, { leadingSilenceMs: LEADING_SILENCE_MS });
		setSelectedLabelsByTitle({ ...selectedLabelsByTitle, Microphone: 'Fake' });
		setSpokenLineCount(spokenLineCount + 1);
		setIsOpen(false);
	}

	if (!isOpen) {
		return (
			<Pressable
				role="button"
				aria-label="Developer menu"
				onPress={() => setIsOpen(true)}
				style={styles.handle}
			/>
		);
	}
	return (
		<SafeAreaProvider style={StyleSheet.absoluteFill}>
			<ServicesProvider services={devControls.services}>
				<AppearanceProvider>
					<BottomSheet title="Developer menu" onClose={() => setIsOpen(false)}>
						<SpeakLineForm
							suggestedLine={LEARNER_LINES[spokenLineCount % LEARNER_LINES.length]}
							onSubmit={speakLine}
						/>
						{buildMenuSections(devControls).map((section) => (
							<MenuSection
								key={section.title}
								section={section}
								selectedLabel={selectedLabelsByTitle[section.title]}
								onSelect={(option) => selectOption(section, option)}
							/>
						))}
						<AppButton label="Close" variant="text" onPress={() => setIsOpen(false)} />
					</BottomSheet>
				</AppearanceProvider>
			</ServicesProvider>
		</SafeAreaProvider>
	);
}

const styles = StyleSheet.create({
	// The handle is narrower than the page margin, so it covers no control.
	handle: {
		position: 'absolute',
		top: '42%',
		right: 0,
		width: 14,
		height: 64,
		borderTopLeftRadius: 8,
		borderBottomLeftRadius: 8,
		backgroundColor: '#FF9500',
	},
});
