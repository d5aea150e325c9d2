import { Linking, StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { showToast } from "../../stores/useToastStore";
import { buildDirectionsUrl } from "../../utils/buildDirectionsUrl";
import { splitAddress } from "../../utils/geocodeResults";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";

/**
 * A restaurant's map and address, the walking time from origin, and Directions.
 *
 * @param {object} props
 * @param {import("../../services/api/schema").RestaurantSummary} props.restaurant
 * @param {ReturnType<typeof import("../../utils/findWalkingOrigin").findWalkingOrigin>} props.origin
 */
export default function PickupLocationCard({ restaurant, origin }) {
	const { MapView } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const { id, name, address, lat, lng, cuisines } = restaurant;
	const { illustration } = getCuisine(cuisines[0]);
	const { firstLine, secondLine } = splitAddress(address);

	async function openDirections() {
		try {
			await Linking.openURL(buildDirectionsUrl(restaurant));
		} catch {
			showToast({ tone: "danger", title: "Couldn't open a maps app", message: address });
		}
	}

	return (
		<Card isPadded={false}>
			<View aria-hidden>
				<MapView
					markers={[{ id, lat, lng, label: name, illustration, isSelected: true }]}
					origin={origin}
					isInteractive={false}
					style={styles.map}
				/>
			</View>
			{origin && (
				<Badge
					tone="overlay"
					icon="walk"
					label={`${origin.walkingMinutes} min from ${origin.label}`}
					style={styles.walkingTime}
				/>
			)}
			<View style={styles.details}>
				<View style={styles.texts}>
					<AppText variant="bodyStrong">{name}</AppText>
					<AppText selectable variant="caption" color="textSecondary">
						{[firstLine, secondLine].filter(Boolean).join("\n")}
					</AppText>
				</View>
				<Button
					label="Directions"
					icon="navigate"
					variant="secondary"
					size="small"
					onPress={openDirections}
				/>
			</View>
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		map: { height: 150 },
		details: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			gap: spacing.md,
			padding: spacing.lg,
		},
		// minWidth wraps the button to a second line at large text sizes.
		texts: { flex: 1, gap: 2, minWidth: "50%" },
		walkingTime: { position: "absolute", top: spacing.sm, left: spacing.sm, right: spacing.sm },
	});
}
