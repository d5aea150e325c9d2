import { StyleSheet, View } from "react-native";

import { WEEKDAYS } from "../../constants/weekdays";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { formatAllowedDays } from "../../utils/mealPlanMessages";
import AppText from "../ui/AppText";

/**
 * The week's initials for a dark background, with a filled circle for each of allowedDays.
 *
 * @param {{allowedDays: number[]}} props
 */
export default function AllowedDays({ allowedDays }) {
	const styles = useThemedStyles(createStyleSheet);

	return (
		<View
			accessible
			role="img"
			aria-label={`Plan days: ${formatAllowedDays(allowedDays)}`}
			style={styles.days}
		>
			{WEEKDAYS.map(({ day, name }) => {
				const isAllowed = allowedDays.includes(day);
				return (
					<View key={day} style={[styles.day, isAllowed && styles.allowedDay]}>
						<AppText variant="captionStrong" color={isAllowed ? "onPrimary" : "onOverlay"}>
							{name[0]}
						</AppText>
					</View>
				);
			})}
		</View>
	);
}

function createStyleSheet({ colors, radii, spacing }) {
	return StyleSheet.create({
		days: { flexDirection: "row", gap: spacing.sm },
		day: {
			alignItems: "center",
			justifyContent: "center",
			minWidth: 30,
			minHeight: 30,
			borderWidth: 1,
			borderColor: colors.onOverlay,
			borderRadius: radii.pill,
		},
		allowedDay: { backgroundColor: colors.onOverlay },
	});
}
