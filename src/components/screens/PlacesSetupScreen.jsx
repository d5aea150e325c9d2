import { useState } from "react";
import { StyleSheet } from "react-native";

import { getPlaceKind, PLACE_KIND_OPTIONS } from "../../constants/placeKinds";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import OnboardingHeader from "../auth/OnboardingHeader";
import SwitchAccountButton from "../auth/SwitchAccountButton";
import RestaurantInvitationList from "../invitations/RestaurantInvitationList";
import DraftPlaceCard from "../places/DraftPlaceCard";
import PlacePicker from "../places/PlacePicker";
import PlaceRow from "../places/PlaceRow";
import SavePlacesButton from "../places/SavePlacesButton";
import Illustration from "../ui/Illustration";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";

export default function PlacesSetupScreen({ navigation }) {
	const [kind, setKind] = useState("work");
	const [draftsByKind, setDraftsByKind] = useState({ home: null, work: null });
	// Above the keyboard, a small phone has no room for suggestions beside the header and the footer.
	const isKeyboardVisible = useIsKeyboardVisible();
	const drafts = Object.values(draftsByKind).filter(Boolean);
	const hasFooter = drafts.length > 0 && !isKeyboardVisible;
	const otherKind = kind === "work" ? "home" : "work";

	function setDraft(draft) {
		setDraftsByKind((current) => ({ ...current, [kind]: draft }));
	}

	return (
		<Screen
			headerVariant="none"
			footer={hasFooter && <SavePlacesButton label="Show places nearby" places={drafts} />}
		>
			{!isKeyboardVisible && (
				<>
					<RestaurantInvitationList />
					<OnboardingHeader
						illustration="world-map"
						title="Find good food around you"
						message="Add work, home or both, and we'll show you the places nearby."
					/>
				</>
			)}
			<SegmentedControl
				label="Place"
				options={PLACE_KIND_OPTIONS}
				value={kind}
				onChange={setKind}
			/>
			{draftsByKind[kind] ? (
				<>
					<DraftPlaceCard draft={draftsByKind[kind]} onDiscard={() => setDraft(null)} />
					<ListCard>
						<PlaceRow
							kind={otherKind}
							address={draftsByKind[otherKind]?.address}
							onPress={() => setKind(otherKind)}
						/>
					</ListCard>
				</>
			) : (
				<PlacePicker
					label={`${getPlaceKind(kind).label} address`}
					origin={drafts[0]}
					onSelect={(result) => setDraft({ ...result, kind })}
				>
					<ListCard style={styles.restaurantOption}>
						<ListRow
							leading={<Illustration name="convenience-store" />}
							title="Add your restaurant"
							subtitle="Here to sell food? Start here."
							onPress={() => navigation.navigate("RestaurantSetup")}
						/>
					</ListCard>
					<SwitchAccountButton />
				</PlacePicker>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	restaurantOption: { marginTop: "auto" },
});
