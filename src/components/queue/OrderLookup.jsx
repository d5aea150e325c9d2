import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playImpactHaptic } from "../../utils/haptics";
import { isPickupCode, normalizePickupCode, PICKUP_CODE_LENGTH } from "../../utils/pickupCodeInput";
import Banner from "../ui/Banner";
import FieldLabel from "../ui/FieldLabel";
import TextField from "../ui/TextField";
import OrderLookupResult from "./OrderLookupResult";
import OrderLookupSuggestions from "./OrderLookupSuggestions";

/**
 * Reads a pickup code from the keyboard or the camera, and shows its queue entry.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function OrderLookup({ restaurant }) {
	const { CodeScanner } = useServices();
	const styles = useThemedStyles(createStyleSheet);
	// A mounted scanner would keep the camera on under the next screen.
	const isFocused = useIsFocused();
	const [pickupCode, setPickupCode] = useState("");
	const [isScanInvalid, setIsScanInvalid] = useState(false);

	function changePickupCode(text) {
		const digits = normalizePickupCode(text);
		setPickupCode(digits);
		setIsScanInvalid(false);
		if (isPickupCode(digits)) {
			Keyboard.dismiss();
		}
	}

	function handleScan(text) {
		if (isPickupCode(text)) {
			playImpactHaptic();
			changePickupCode(text);
		} else {
			setIsScanInvalid(true);
		}
	}

	return (
		<>
			<TextField
				label="Pickup code"
				placeholder={`Type the ${PICKUP_CODE_LENGTH} digits`}
				icon="keypad"
				keyboardType="number-pad"
				autoComplete="off"
				isClearable
				value={pickupCode}
				onChangeText={changePickupCode}
			/>
			{pickupCode === "" && (
				<>
					<FieldLabel>{"Or scan the customer's QR code"}</FieldLabel>
					{isScanInvalid && <Banner tone="danger" message="That isn't a Swingby pickup code." />}
					{isFocused ? (
						<CodeScanner onScan={handleScan} style={styles.scanner} />
					) : (
						<View style={styles.scanner} />
					)}
				</>
			)}
			{isPickupCode(pickupCode) ? (
				<OrderLookupResult
					key={pickupCode}
					restaurant={restaurant}
					pickupCode={pickupCode}
					onReset={() => setPickupCode("")}
				/>
			) : (
				<OrderLookupSuggestions
					restaurantId={restaurant.id}
					codePrefix={pickupCode}
					onSelect={changePickupCode}
				/>
			)}
		</>
	);
}

function createStyleSheet({ radii }) {
	return StyleSheet.create({
		scanner: { flexGrow: 1, minHeight: 240, borderRadius: radii.hero },
	});
}
