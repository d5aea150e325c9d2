import Constants from "expo-constants";
import { Linking } from "react-native";

import { showToast } from "../../stores/useToastStore";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import AccountRow from "./AccountRow";

/** Links to the operator's support contact and privacy policy, where the build has their addresses. */
export default function HelpSection() {
	const { supportUrl, privacyPolicyUrl } = Constants.expoConfig.extra;
	const links = [
		{ url: supportUrl, illustration: "bellhop-bell", title: "Contact Swingby" },
		{ url: privacyPolicyUrl, illustration: "locked", title: "Privacy policy" },
	].filter(({ url }) => url);

	if (links.length === 0) {
		return null;
	}
	return (
		<>
			<SectionHeader title="Help" />
			<ListCard>
				{links.map(({ url, ...rowProps }) => (
					<AccountRow
						key={rowProps.title}
						role="link"
						onPress={() => openLink(url)}
						{...rowProps}
					/>
				))}
			</ListCard>
		</>
	);
}

async function openLink(url) {
	try {
		await Linking.openURL(url);
	} catch {
		showToast({ tone: "danger", title: "Couldn't open that link", message: url });
	}
}
