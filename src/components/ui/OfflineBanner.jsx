import { useIsOffline } from "../../hooks/useIsOffline";
import Banner from "./Banner";

/**
 * Renders nothing while online.
 *
 * @param {object} props
 * @param {string} [props.message]
 */
export default function OfflineBanner({ message = "You're offline. We'll keep trying.", style }) {
	const isOffline = useIsOffline();

	if (!isOffline) {
		return null;
	}
	return <Banner tone="accent" icon="cloud-offline" message={message} style={style} />;
}
