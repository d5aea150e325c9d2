import {
	useDeleteRestaurantPhotoMutation,
	useUploadRestaurantPhotoMutation,
} from "../../hooks/useMerchantRestaurants";
import PhotoField from "../photos/PhotoField";
import CoverImage from "../ui/CoverImage";

/** @param {{restaurant: import("../../services/api/schema").MerchantRestaurantResponse}} props */
export default function CoverPhotoField({ restaurant: { id, photo, cuisines } }) {
	const uploadMutation = useUploadRestaurantPhotoMutation(id);
	const deleteMutation = useDeleteRestaurantPhotoMutation(id);

	return (
		<PhotoField
			label={photo ? "Your cover photo" : "Your cover until you add a photo"}
			photo={photo}
			fallback={<CoverImage seed={id} cuisineId={cuisines[0]} />}
			onUpload={(pickedFile, onProgress) => uploadMutation.mutateAsync({ pickedFile, onProgress })}
			onRemove={() => deleteMutation.mutateAsync()}
		/>
	);
}
