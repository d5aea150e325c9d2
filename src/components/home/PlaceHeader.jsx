import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PLACE_KIND_OPTIONS } from "../../constants/placeKinds";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import SegmentedControl from "../ui/SegmentedControl";

const TOGGLE_WIDTH = 128;

/**
 * The address around which restaurants are listed, and the toggle between saved places.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").SavedPlaceResponse} [props.place]
 * @param {() => void} props.onAddressPress
 * @param {(kind: string) => void} props.onSelect
 */
export default function PlaceHeader({ place, onAddressPress, onSelect }) {
	const styles = useThemedStyles(createStyleSheet);
	const { fontScale } = useWindowDimensions();
	const addressLabel = place ? splitAddress(place.address).firstLine : "No address yet";

	return (
		<View style={styles.header}>
			<AppPressable
				aria-label={`Pickup near ${addressLabel}`}
				onPress={onAddressPress}
				style={styles.addressButton}
			>
				<AppText variant="overline" color="textSecondary">
					Pickup near
				</AppText>
				<View style={styles.addressRow}>
					<AppText variant="subheading" numberOfLines={1} style={styles.address}>
						{addressLabel}
					</AppText>
					<Icon name="chevron-down" size={16} color="accent" />
				</View>
			</AppPressable>
			<SegmentedControl
				label="Saved place"
				options={PLACE_KIND_OPTIONS}
				value={place?.kind}
				onChange={onSelect}
				style={{ width: TOGGLE_WIDTH * Math.max(1, fontScale) }}
			/>
		</View>
	);
}

function createStyleSheet({ sizes, spacing }) {
	return StyleSheet.create({
		header: {
			flexDirection: "row",
			alignItems: "center",
			gap: spacing.md,
			paddingHorizontal: spacing.page,
			paddingVertical: spacing.sm,
		},
		addressButton: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
		addressRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
		address: { flexShrink: 1 },
	});
}
