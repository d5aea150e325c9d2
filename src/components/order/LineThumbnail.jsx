import { useWindowDimensions } from "react-native";

import { useMediaUrl } from "../../hooks/useMediaUrl";
import Thumbnail from "../ui/Thumbnail";

const COMPACT_BREAKPOINT_WIDTH = 320;

/**
 * The image of a cart or order line. Renders nothing if the line's name needs the space, as it does
 * with large text in a narrow window.
 *
 * @param {{line: import("../../services/api/schema").OrderLine}} props
 */
export default function LineThumbnail({ line }) {
	const { width, fontScale } = useWindowDimensions();
	const photoUrl = useMediaUrl(line.photo?.thumbnailPath);

	if (width / fontScale <= COMPACT_BREAKPOINT_WIDTH) {
		return null;
	}
	return <Thumbnail name={line.name} uri={photoUrl} illustration={line.illustration} />;
}
