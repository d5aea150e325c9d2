import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { AppState, ScrollView, StyleSheet, View } from "react-native";

import { useThemedStyles } from "../../hooks/useThemedStyles";
import { openCameraSettings } from "../../services/appSettings";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

/**
 * @typedef {object} CodeScannerProps
 * @property {(text: string) => void} onScan Not called twice in a row with the same text.
 * @property {object} style Gives the scanner its size.
 */

/**
 * A camera view that reads QR codes, or the request for the camera permission.
 * @param {CodeScannerProps} props
 */
export default function CodeScanner({ onScan, style }) {
	const styles = useThemedStyles(createStyleSheet);
	const [permission, requestPermission, getPermission] = useCameraPermissions();
	const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
	const lastTextRef = useRef(null);

	// The permission can change in the system settings while the app is in the background.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", () => getPermission());
		return () => subscription.remove();
	}, [getPermission]);

	// The camera reports a code repeatedly while it is in view.
	function handleScan({ data }) {
		if (data !== lastTextRef.current) {
			lastTextRef.current = data;
			onScan(data);
		}
	}

	if (isCameraUnavailable) {
		return <Banner tone="danger" message="The camera didn't start. Type the code instead." />;
	}
	return (
		<View style={[styles.scanner, style]}>
			{permission?.granted && (
				<CameraView
					barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
					onBarcodeScanned={handleScan}
					onMountError={() => setIsCameraUnavailable(true)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			{permission?.granted === false && (
				<ScrollView contentContainerStyle={styles.request}>
					<Icon name="qr-code-outline" size={40} color="accent" />
					<AppText align="center">
						{permission.canAskAgain
							? "Swingby uses the camera to read the code on a customer's phone."
							: "The camera is off for Swingby. Allow it in Settings, or type the code instead."}
					</AppText>
					<Button
						size="small"
						label={permission.canAskAgain ? "Continue" : "Open Settings"}
						onPress={permission.canAskAgain ? () => requestPermission() : openCameraSettings}
					/>
				</ScrollView>
			)}
		</View>
	);
}

function createStyleSheet({ colors, spacing }) {
	return StyleSheet.create({
		scanner: { overflow: "hidden", backgroundColor: colors.surfaceElevated },
		request: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			gap: spacing.md,
			padding: spacing.xl,
		},
	});
}
