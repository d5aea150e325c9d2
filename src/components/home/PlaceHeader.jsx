import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PLACE_KIND_OPTIONS } from "../../constants/placeKinds";
import { useCurrentPositionQuery } from "../../hooks/useCurrentPosition";
import { usePlaceActions, useSelectedPlace } from "../../hooks/useSelectedPlace";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import AppPressable from "../ui/AppPressable";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import SegmentedControl from "../ui/SegmentedControl";

const TOGGLE_PADDING_WIDTH = 52;
const TOGGLE_TEXT_WIDTH = 72;

/**
 * The address around which restaurants are listed, and the toggle between saved places.
 *
 * @param {object} props
 * @param {() => void} props.onAddressPress
 */
export default function PlaceHeader({ onAddressPress }) {
	const styles = useThemedStyles(createStyleSheet);
	const { fontScale } = useWindowDimensions();
	const place = useSelectedPlace();
	const { selectPlace } = usePlaceActions();
	const { isLoading: isLocating } = useCurrentPositionQuery();
	const addressLabel = place ? splitAddress(place.address).firstLine : "No address yet";

	return (
		<View style={styles.header}>
			<AppPressable
				aria-label={`Pickup near ${addressLabel}`}
				onPress={onAddressPress}
				style={styles.addressButton}
			>
				<AppText variant="overline" color="textSecondary">
					{isLocating ? "Finding you…" : "Pickup near"}
				</AppText>
				<View style={styles.addressRow}>
					<AppText
						variant="subheading"
						numberOfLines={1}
						maxFontSizeMultiplier={1.15}
						style={styles.address}
					>
						{addressLabel}
					</AppText>
					<Icon name="chevron-down" size={16} color="accent" />
				</View>
			</AppPressable>
			<SegmentedControl
				label="Saved place"
				options={PLACE_KIND_OPTIONS}
				value={place?.kind}
				onChange={selectPlace}
				style={{ width: TOGGLE_PADDING_WIDTH + TOGGLE_TEXT_WIDTH * fontScale }}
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
