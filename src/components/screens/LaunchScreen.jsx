import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAccountQuery } from "../../hooks/useAccount";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useSavedPlacesQuery } from "../../hooks/usePlaces";
import ErrorStateView from "../ui/ErrorStateView";
import Screen from "../ui/Screen";

// Equals the splash screen's `imageWidth` in app.config.js.
const LOGO_SIZE = 160;

/** Continues the splash screen while the account and its saved places load. */
export default function LaunchScreen() {
	const { colors } = useAppTheme();
	const queries = [useAccountQuery(), useSavedPlacesQuery()];
	const failedQueries = queries.filter((query) => query.isError);

	if (failedQueries.length > 0) {
		return (
			<Screen headerVariant="none">
				<ErrorStateView
					error={failedQueries[0].error}
					onRetry={() => failedQueries.forEach((query) => query.refetch())}
				/>
			</Screen>
		);
	}
	return (
		<View style={styles.container}>
			<Image
				accessibilityLabel="Swingby"
				source={require("../../../assets/splash-icon.png")}
				style={styles.logo}
			/>
			<ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, alignItems: "center", justifyContent: "center" },
	logo: { width: LOGO_SIZE, height: LOGO_SIZE },
	spinner: { position: "absolute", bottom: "25%" },
});
