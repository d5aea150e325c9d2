import { StyleSheet, useWindowDimensions } from "react-native";

import { getPlaceKind } from "../../constants/placeKinds";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { splitAddress } from "../../utils/geocodeResults";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

const MAP_HEIGHT_FRACTION = 0.25;

/**
 * A place's address under a map of it.
 *
 * @param {object} props
 * @param {{kind: string, address: string, lat: number, lng: number}} props.place
 * @param {import("react").ReactNode} props.action Shown beside the address.
 */
export default function PlaceCard({ place: { kind, address, lat, lng }, action }) {
	const { MapView } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const { height: windowHeight } = useWindowDimensions();
	const { label, illustration } = getPlaceKind(kind);
	const { firstLine, secondLine } = splitAddress(address);

	return (
		<Card isPadded={false}>
			<MapView
				markers={[{ id: kind, lat, lng, label, illustration, isSelected: true }]}
				isInteractive={false}
				style={{ height: windowHeight * MAP_HEIGHT_FRACTION }}
			/>
			<ListRow title={firstLine} subtitle={secondLine} trailing={action} style={styles.row} />
		</Card>
	);
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		row: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
	});
}
