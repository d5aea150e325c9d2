import { useSetFavoriteMutation } from "../../hooks/useFavorites";
import { playSelectionHaptic } from "../../utils/haptics";
import IconButton from "../ui/IconButton";

/**
 * @param {object} props
 * @param {{id: string, name: string, isFavorite: boolean}} props.restaurant From a restaurant list
 *   or detail query.
 * @param {"filled" | "overlay"} props.variant
 */
export default function FavoriteButton({ restaurant, variant }) {
	const { id, name, isFavorite } = restaurant;
	const mutation = useSetFavoriteMutation(id);
	// The overlay is dark in both themes, and the light theme's accent lacks contrast on it.
	const favoriteColor = variant === "overlay" ? "primary" : "accent";

	function toggleFavorite() {
		// Concurrent requests could reach the server out of order.
		if (!mutation.isPending) {
			playSelectionHaptic();
			mutation.mutate(!isFavorite);
		}
	}

	return (
		<IconButton
			role="checkbox"
			aria-checked={isFavorite}
			label={`Favourite ${name}`}
			icon={isFavorite ? "heart" : "heart-outline"}
			variant={variant}
			color={isFavorite ? favoriteColor : undefined}
			onPress={toggleFavorite}
		/>
	);
}
