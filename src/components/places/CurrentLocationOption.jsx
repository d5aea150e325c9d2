import { ActivityIndicator } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppTheme } from "../../hooks/useAppTheme";
import { useCurrentAddressMutation } from "../../hooks/useCurrentPosition";
import { openLocationSettings } from "../../services/appSettings";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/**
 * Explains why the app needs the position, and requests it when pressed.
 *
 * @param {object} props
 * @param {(result: import("../../services/api/schema").GeocodeResult) => void} props.onSuccess
 *   `result.address` is "" if no address is known at the position.
 * @param {() => void} [props.onError]
 */
export default function CurrentLocationOption({ onSuccess, onError }) {
	const { colors } = useAppTheme();
	const addressMutation = useCurrentAddressMutation();
	const { error, isPending } = addressMutation;
	const errorMessage = error && getErrorMessage(error);
	useAnnouncement(errorMessage);

	return (
		<>
			{error && (
				<Banner
					message={errorMessage}
					actionLabel="Open Settings"
					onAction={error.code === "location_refused" ? openLocationSettings : undefined}
				/>
			)}
			<ListCard>
				<ListRow
					icon="navigate"
					title="Use my current location"
					subtitle="There now? We'll check once to save the spot, and never track you."
					trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
					aria-busy={isPending}
					disabled={isPending}
					onPress={() => addressMutation.mutate(undefined, { onSuccess, onError })}
				/>
			</ListCard>
		</>
	);
}
