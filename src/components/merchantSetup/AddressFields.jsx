import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { isApproximate } from "../../utils/geocodeResults";
import AddressSearch from "../places/AddressSearch";
import CurrentLocationOption from "../places/CurrentLocationOption";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import TextField from "../ui/TextField";

const MAX_ADDRESS_LENGTH = 200;

export default function AddressFields({ control }) {
	const { MapView } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	const [isPinApproximate, setIsPinApproximate] = useState(false);
	const [name, cuisines] = useWatch({ control, name: ["name", "cuisines"] });
	const { field: latField } = useController({ control, name: "lat" });
	const { field: lngField } = useController({ control, name: "lng" });
	const { field: addressField, fieldState } = useController({
		control,
		name: "address",
		rules: { validate: validateAddress },
	});

	function setPosition({ lat, lng }) {
		latField.onChange(lat);
		lngField.onChange(lng);
		setIsPinApproximate(false);
	}

	function handleSelect(result) {
		setPosition(result);
		addressField.onChange(result.address);
		setIsPinApproximate(isApproximate(result));
	}

	if (latField.value === null) {
		return (
			<AddressSearch
				label="Search for your address"
				errorMessage={fieldState.error?.message}
				onSelect={handleSelect}
			>
				<CurrentLocationOption onSuccess={handleSelect} />
			</AddressSearch>
		);
	}

	const marker = {
		id: "restaurant",
		lat: latField.value,
		lng: lngField.value,
		label: name,
		illustration: getCuisine(cuisines[0]).illustration,
		isSelected: true,
	};
	return (
		<>
			<TextField
				label="Street address"
				placeholder="Number, street and town"
				value={addressField.value}
				onChangeText={addressField.onChange}
				errorMessage={fieldState.error?.message}
				autoComplete="street-address"
				autoCapitalize="words"
				enterKeyHint="done"
				maxLength={MAX_ADDRESS_LENGTH}
			/>
			{isPinApproximate && (
				<Banner message="We only found the area. Check the address and move the pin to your door." />
			)}
			<Card isPadded={false} style={styles.mapCard}>
				<View style={styles.mapHeader}>
					<AppText variant="caption" color="textSecondary" style={styles.instruction}>
						Tap the map to move the pin
					</AppText>
					<Button
						label="Search again"
						variant="text"
						size="small"
						onPress={() => setPosition({ lat: null, lng: null })}
					/>
				</View>
				<MapView markers={[marker]} onMapPress={setPosition} style={styles.map} />
			</Card>
		</>
	);
}

function validateAddress(address, { lat }) {
	if (lat === null) {
		return "Choose an address, or use your current location";
	}
	return address.trim() !== "" || "Enter the street address";
}

function createStyleSheet({ spacing }) {
	return StyleSheet.create({
		mapCard: { flexGrow: 1 },
		mapHeader: {
			flexDirection: "row",
			alignItems: "center",
			padding: spacing.xs,
			paddingLeft: spacing.lg,
		},
		instruction: { flex: 1 },
		map: { flexGrow: 1, minHeight: 200 },
	});
}
