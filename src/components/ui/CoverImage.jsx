import { StyleSheet, View } from "react-native";

import { getCuisine } from "../../constants/cuisines";
import { selectBySeed } from "../../utils/selectBySeed";
import Gradient from "./Gradient";
import Illustration from "./Illustration";
import Photo from "./Photo";

// Keeps the three illustrations within a 360-point screen.
const MAX_CENTER_SIZE = 132;
const MAX_SINGLE_SIZE = 160;
const MAX_CIRCLE_SIZE = 240;
const CENTER_SCALE = 0.78;
const SIDE_SCALE = 0.58;

/**
 * A full-width photo, or else the cuisine's illustrated cover.
 *
 * @param {object} props
 * @param {string} props.seed Selects the gradient and side illustrations, such as a restaurant id.
 * @param {string | null} [props.uri] The photo's absolute URL.
 * @param {string} [props.cuisineId]
 * @param {string | null} [props.illustration] Replaces the cuisine's three illustrations.
 * @param {number} [props.height]
 */
export default function CoverImage({ seed, uri, cuisineId, illustration, height = 150, style }) {
	const cuisine = getCuisine(cuisineId);
	const circleSize = Math.min(height * 1.6, MAX_CIRCLE_SIZE);

	return (
		<Gradient
			colors={selectBySeed(cuisine.coverGradients, seed)}
			style={[styles.cover, { height }, style]}
		>
			<Photo
				uri={uri}
				fallback={
					<>
						<View style={[styles.circle, { width: circleSize, height: circleSize }]} />
						{illustration ? (
							<Illustration
								name={illustration}
								size={Math.min(height * CENTER_SCALE, MAX_SINGLE_SIZE)}
							/>
						) : (
							<CuisineIllustrations seed={seed} cuisine={cuisine} height={height} />
						)}
					</>
				}
			/>
		</Gradient>
	);
}

function CuisineIllustrations({ seed, cuisine, height }) {
	const leftCandidates = cuisine.coverIllustrations.filter((name) => name !== cuisine.illustration);
	const leftName = selectBySeed(leftCandidates, `left:${seed}`);
	const rightCandidates = leftCandidates.filter((name) => name !== leftName);
	const rightName = selectBySeed(rightCandidates, `right:${seed}`);
	const centerSize = Math.min(height * CENTER_SCALE, MAX_CENTER_SIZE);

	return (
		<View style={styles.row}>
			<Illustration name={leftName} size={centerSize * SIDE_SCALE} style={styles.left} />
			<Illustration name={cuisine.illustration} size={centerSize} style={styles.center} />
			<Illustration name={rightName} size={centerSize * SIDE_SCALE} style={styles.right} />
		</View>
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
