import { useId } from "react";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { useAppTheme } from "../../hooks/useAppTheme";

const GLOW_HEIGHT = 320;

/**
 * A radial gradient from the top edge, for Screen's background prop.
 *
 * @param {object} props
 * @param {import("../../constants/theme").ToneName} props.tone
 */
export default function StatusGlow({ tone }) {
	const { tint } = useAppTheme().tones[tone];
	const gradientId = useId();

	return (
		<Svg aria-hidden width="100%" height={GLOW_HEIGHT}>
			<Defs>
				<RadialGradient id={gradientId} cx="50%" cy="0%" fx="50%" fy="0%" r="90%">
					<Stop offset={0.2} stopColor={tint} />
					<Stop offset={1} stopColor={tint} stopOpacity={0} />
				</RadialGradient>
			</Defs>
			<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
		</Svg>
	);
}
