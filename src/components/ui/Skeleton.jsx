import { View } from "react-native";

import { useAppTheme } from "../../hooks/useAppTheme";

/**
 * One placeholder shape. SkeletonGroup animates it.
 *
 * @param {object} props
 * @param {number | string} [props.width]
 * @param {number} [props.height]
 * @param {keyof import("../../constants/theme").Theme["radii"]} [props.radius]
 */
export default function Skeleton({ width = "100%", height = 16, radius = "small", style }) {
	const { colors, radii } = useAppTheme();

	return (
		<View
			style={[
				{ width, height, borderRadius: radii[radius], backgroundColor: colors.skeleton },
				style,
			]}
		/>
	);
}
