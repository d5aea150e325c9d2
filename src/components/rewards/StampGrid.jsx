import { StyleSheet, View } from "react-native";
import Animated, { Keyframe } from "react-native-reanimated";

import { getCuisine } from "../../constants/cuisines";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { calculateSlotRows } from "../../utils/stampCards";
import Icon from "../ui/Icon";
import Illustration from "../ui/Illustration";

const LANDING_ANIMATION = new Keyframe({
	0: { opacity: 0, transform: [{ scale: 2.2 }, { rotate: "-25deg" }] },
	70: { opacity: 1, transform: [{ scale: 0.9 }, { rotate: "0deg" }] },
	100: { opacity: 1, transform: [{ scale: 1 }, { rotate: "0deg" }] },
}).duration(450);

/**
 * One slot per stamp that the restaurant's reward requires.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantSummary} props.restaurant
 * @param {number} props.stamps The number of filled slots.
 * @param {boolean} [props.isLastStampNew] Animates the last filled slot.
 */
export default function StampGrid({ restaurant, stamps, isLastStampNew = false }) {
	const styles = useThemedStyles(createStyleSheet);
	const { stampsForReward, cuisines } = restaurant;
	const { illustration } = getCuisine(cuisines[0]);

	function renderSlot(slotIndex) {
		if (slotIndex >= stamps) {
			return (
				<View style={[styles.slot, styles.emptySlot]}>
					{slotIndex === stampsForReward - 1 && <Icon name="gift" size={16} color="accent" />}
				</View>
			);
		}
		const isNew = isLastStampNew && slotIndex === stamps - 1;
		return (
			<Animated.View
				entering={isNew ? LANDING_ANIMATION : undefined}
				style={[styles.slot, styles.filledSlot]}
			>
				<Illustration name={illustration} style={styles.illustration} />
			</Animated.View>
		);
	}

	return (
		<View
			accessible
			role="img"
			aria-label={`${stamps} of ${stampsForReward} stamps`}
			style={styles.grid}
		>
			{calculateSlotRows(stampsForReward).map((slotIndices) => (
				<View key={slotIndices[0]} style={styles.row}>
					{slotIndices.map((slotIndex, columnIndex) => (
						<View key={columnIndex} style={styles.cell}>
							{slotIndex !== null && renderSlot(slotIndex)}
						</View>
					))}
				</View>
			))}
		</View>
	);
}

function createStyleSheet({ colors, radii, sizes, spacing, tones }) {
	return StyleSheet.create({
		grid: { gap: spacing.sm },
		row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
		cell: { flex: 1, maxWidth: sizes.touchTarget },
		slot: {
			alignItems: "center",
			justifyContent: "center",
			width: "100%",
			aspectRatio: 1,
			borderWidth: 1,
			borderRadius: radii.pill,
		},
		emptySlot: { borderStyle: "dashed", borderColor: colors.controlOutline },
		filledSlot: { borderColor: colors.primary, backgroundColor: tones.accent.tint },
		illustration: { width: "66%", height: "66%" },
	});
}
