import { create as createQrCode } from "qrcode";
import Svg, { Path, Rect } from "react-native-svg";

const QUIET_ZONE_MODULE_COUNT = 3;

/**
 * Drawn here because react-native-qrcode-svg would add a CSS parser to the bundle.
 *
 * @param {{value: string, size: number}} props
 */
export default function QrCode({ value, size }) {
	const { modules } = createQrCode(value);
	const sideLength = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;

	return (
		<Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
			<Rect width={sideLength} height={sideLength} fill="white" />
			<Path d={buildModulePath(modules)} fill="black" />
		</Svg>
	);
}

function buildModulePath({ data, size }) {
	return Array.from(data, (isDark, index) => {
		const x = QUIET_ZONE_MODULE_COUNT + (index % size);
		const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / size);
		return isDark ? `M${x} ${y}h1v1h-1z` : "";
	}).join("");
}
