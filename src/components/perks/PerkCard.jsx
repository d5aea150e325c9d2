import { StyleSheet, View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";
import { useFormatPrice } from "../../hooks/useFormatPrice";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Gradient from "../ui/Gradient";
import Illustration from "../ui/Illustration";

const ILLUSTRATION_SIZES = { small: 60, large: 80 };

/**
 * An amount of company money, drawn the same way for admins and employees.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {number} props.amountCents
 * @param {string} props.caption Follows the amount.
 * @param {string} [props.illustration]
 * @param {"small" | "large"} [props.size]
 * @param {{icon: string, label: string}} [props.badge]
 * @param {boolean} [props.isInactive] Draws the card in gray.
 * @param {import("react").ReactNode} [props.children] Shown under the amount.
 */
export default function PerkCard({
	title,
	amountCents,
	caption,
	illustration = "bento-box",
	size = "small",
	badge,
	isInactive = false,
	style,
	children,
}) {
	const { gradients } = useAppTheme();
	const styles = useThemedStyles(createStyleSheet);
	const formatPrice = useFormatPrice();

	return (
		<Gradient colors={isInactive ? gradients.neutral : gradients.perk} style={[styles.card, style]}>
			<View accessible>
				<View style={styles.row}>
					<AppText variant="overline" color="onOverlay" numberOfLines={3} style={styles.texts}>
						{title}
					</AppText>
					{badge && <Badge tone="overlay" style={styles.badge} {...badge} />}
				</View>
				<View style={styles.row}>
					<View style={styles.texts}>
						<AppText
							variant="display"
							color="onOverlay"
							numberOfLines={1}
							adjustsFontSizeToFit
							style={size === "large" && styles.largeAmount}
						>
							{formatPrice(amountCents)}
						</AppText>
						<AppText color="onOverlay">{caption}</AppText>
					</View>
					<Illustration name={illustration} size={ILLUSTRATION_SIZES[size]} />
				</View>
			</View>
			{children}
		</Gradient>
	);
}

function createStyleSheet({ radii, spacing }) {
	return StyleSheet.create({
		card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.hero },
		row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
		texts: { flex: 1 },
		badge: { alignSelf: "flex-start" },
		largeAmount: { fontSize: 48 },
	});
}
