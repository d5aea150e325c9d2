import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import Thumbnail from "../ui/Thumbnail";

/**
 * The image of a cart or order line. Renders nothing if the line's name needs the space, as it does
 * with large text in a narrow window.
 *
 * @param {{line: import("../../services/api/schema").OrderLine}} props
 */
export default function LineThumbnail({ line }) {
	const isCompact = useIsCompactLayout();
	const photoUrl = useMediaUrl(line.photo?.thumbnailPath);

	if (isCompact) {
		return null;
	}
	return <Thumbnail name={line.name} uri={photoUrl} illustration={line.illustration} />;
}
