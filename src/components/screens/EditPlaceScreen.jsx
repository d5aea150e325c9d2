import Screen from "../ui/Screen";

export default function EditPlaceScreen() {
	return <Screen title="Edit place" />;
}
