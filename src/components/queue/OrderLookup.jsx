import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useServices } from "../../hooks/useServices";
import { useThemedStyles } from "../../hooks/useThemedStyles";
import { playImpactHaptic } from "../../utils/haptics";
import { isPickupCode, normalizePickupCode, PICKUP_CODE_LENGTH } from "../../utils/pickupCodeInput";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import TextField from "../ui/TextField";
import OrderLookupResult from "./OrderLookupResult";

/**
 * Reads a pickup code from the keyboard or the camera, and shows its queue entry.
 *
 * @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props
 */
export default function OrderLookup({ restaurant }) {
	const { CodeScanner } = useServices();
	const styles = useThemedStyles(createStyleSheet);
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
			{isPickupCode(pickupCode) ? (
				<OrderLookupResult
					key={pickupCode}
					restaurant={restaurant}
					pickupCode={pickupCode}
					onReset={() => setPickupCode("")}
				/>
			) : (
				<>
					<AppText variant="captionStrong" color="textSecondary">
						{"Or scan the QR code on the customer's phone"}
					</AppText>
					{isScanInvalid && <Banner tone="danger" message="That isn't a Swingby pickup code." />}
					<CodeScanner onScan={handleScan} style={styles.scanner} />
				</>
			)}
		</>
	);
}

function createStyleSheet({ radii }) {
	return StyleSheet.create({
		scanner: { flexGrow: 1, minHeight: 280, maxHeight: 420, borderRadius: radii.hero },
	});
}
