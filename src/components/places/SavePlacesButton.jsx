import { useSavePlacesMutation } from "../../hooks/usePlaces";
import { getErrorMessage } from "../../utils/getErrorMessage";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

/**
 * @param {object} props
 * @param {string} props.label
 * @param {{kind: string, address: string, lat: number, lng: number}[]} props.places
 * @param {() => void} [props.onSaved]
 */
export default function SavePlacesButton({ label, places, onSaved }) {
	const saveMutation = useSavePlacesMutation();

	return (
		<>
			{saveMutation.isError && (
				<Banner tone="danger" message={getErrorMessage(saveMutation.error)} />
			)}
			<Button
				label={label}
				isLoading={saveMutation.isPending}
				requiresConnection
				onPress={() => saveMutation.mutate(places, { onSuccess: onSaved })}
			/>
		</>
	);
}
