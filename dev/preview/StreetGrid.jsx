import Svg, { G, Path, Rect } from "react-native-svg";

import { getMapColors } from "../../src/components/map/mapColors";
import { useAppTheme } from "../../src/hooks/useAppTheme";

const BLOCK_WIDTH = 68;
const BLOCK_HEIGHT = 46;
const ROTATION_DEGREES = -42;
const MAIN_STREET_INTERVAL = 4;
const PARK_BLOCKS = [
	{ column: 1, row: 2 },
	{ column: -2, row: -3 },
	{ column: 2, row: -4 },
	{ column: -4, row: 3 },
];

/** Decorative streets. They don't correspond to the real ones. */
export default function StreetGrid({ width, height }) {
	const colors = getMapColors(useAppTheme().isDark);
	const radius = Math.hypot(width, height) / 2;
	const maxIndex = Math.ceil(radius / BLOCK_HEIGHT);
	const streetIndexes = Array.from({ length: maxIndex * 2 + 1 }, (_, index) => index - maxIndex);

	return (
		<Svg aria-hidden width={width} height={height} style={{ position: "absolute" }}>
			<Rect width={width} height={height} fill={colors.land} />
			<G transform={`translate(${width / 2} ${height / 2}) rotate(${ROTATION_DEGREES})`}>
				{PARK_BLOCKS.map(({ column, row }) => (
					<Rect
						key={`${column},${row}`}
						x={column * BLOCK_WIDTH}
						y={row * BLOCK_HEIGHT}
						width={BLOCK_WIDTH}
						height={BLOCK_HEIGHT}
						fill={colors.park}
					/>
				))}
				{streetIndexes.map((index) => (
					<Path
						key={index}
						d={`M${index * BLOCK_WIDTH} ${-radius}V${radius}M${-radius} ${index * BLOCK_HEIGHT}H${radius}`}
						stroke={colors.road}
						strokeWidth={(index + 1) % MAIN_STREET_INTERVAL === 0 ? 11 : 4}
					/>
				))}
			</G>
		</Svg>
	);
}
