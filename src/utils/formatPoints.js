export function formatPoints(points) {
	return points === 1 ? "1 point" : `${points} points`;
}
