import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { selectBySeed } from "../../utils/selectBySeed";
import Gradient from "./Gradient";
import Illustration from "./Illustration";
import Photo from "./Photo";

// Keeps the three illustrations within a 360-point screen.
const MAX_CENTER_SIZE = 132;
const SIDE_SCALE = 0.58;

/**
 * A full-width photo, or else the cuisine's illustrated cover.
 *
 * @param {object} props
 * @param {string} props.seed Selects the gradient and side illustrations, such as a restaurant id.
 * @param {string | null} [props.uri] The photo's absolute URL.
 * @param {string} [props.cuisineId]
 * @param {string | null} [props.illustration] Replaces the cuisine's center illustration.
 * @param {number} [props.height]
 */
export default function CoverImage({ seed, uri, cuisineId, illustration, height = 150, style }) {
	const cuisine = getCuisine(cuisineId);

	return (
		<Gradient
			colors={selectBySeed(cuisine.coverGradients, seed)}
			style={[styles.cover, { height }, style]}
		>
			<Photo
				uri={uri}
				fallback={
					<CoverIllustrations
						seed={seed}
						centerName={illustration ?? cuisine.illustration}
						sideNames={cuisine.coverIllustrations}
						height={height}
					/>
				}
			/>
		</Gradient>
	);
}

function CoverIllustrations({ seed, centerName, sideNames, height }) {
	const leftCandidates = sideNames.filter((name) => name !== centerName);
	const leftName = selectBySeed(leftCandidates, `left:${seed}`);
	const rightCandidates = leftCandidates.filter((name) => name !== leftName);
	const rightName = selectBySeed(rightCandidates, `right:${seed}`);
	const centerSize = Math.min(height * 0.78, MAX_CENTER_SIZE);
	const circleSize = height * 1.6;

	return (
		<>
			<View style={[styles.circle, { width: circleSize, height: circleSize }]} />
			<View style={styles.row}>
				<Illustration name={leftName} size={centerSize * SIDE_SCALE} style={styles.left} />
				<Illustration name={centerName} size={centerSize} style={styles.center} />
				<Illustration name={rightName} size={centerSize * SIDE_SCALE} style={styles.right} />
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	cover: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
	circle: { position: "absolute", borderRadius: "50%", backgroundColor: "white", opacity: 0.2 },
	row: {
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "space-evenly",
		width: "100%",
		maxWidth: 480,
	},
	left: { transform: [{ rotate: "-12deg" }] },
	center: { transform: [{ rotate: "-4deg" }] },
	right: { transform: [{ rotate: "12deg" }] },
});
