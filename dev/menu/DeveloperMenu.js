import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppButton from '../../src/components/ui/AppButton.js';
import AppText from '../../src/components/ui/AppText.js';
import ChoiceChip from '../../src/components/ui/ChoiceChip.js';
import { layouts } from '../../src/styles/layouts.js';
import { PALETTES } from '../../src/styles/palettes.js';
import { SPACING } from '../../src/styles/tokens.js';
import { buildMenuSections } from './menuSections.js';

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

	function selectOption(section, option) {
		option.onSelect();
		setSelectedLabelsByTitle({ ...selectedLabelsByTitle, [section.title]: option.label });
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
		<SafeAreaView style={[StyleSheet.absoluteFill, styles.page]}>
			<ScrollView contentContainerStyle={styles.content}>
				<View style={layouts.spreadRow}>
					<AppText role="heading" variant="heading">
						Developer menu
					</AppText>
					<AppButton label="Close" variant="text" onPress={() => setIsOpen(false)} />
				</View>
				{buildMenuSections(devControls).map((section) => (
					<MenuSection
						key={section.title}
						section={section}
						selectedLabel={section.selectedLabel ?? selectedLabelsByTitle[section.title]}
						onSelect={(option) => selectOption(section, option)}
					/>
				))}
			</ScrollView>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	page: { backgroundColor: PALETTES.light.background },
	content: { ...layouts.stack, padding: SPACING.page },
	// The handle is narrower than the page margin, so it covers no control.
	handle: {
		position: 'absolute',
		top: '42%',
		right: 0,
		width: 14,
		height: 64,
		borderTopLeftRadius: 8,
		borderBottomLeftRadius: 8,
		backgroundColor: PALETTES.dark.warning,
	},
});
