import { getImportErrorMessage } from "../../utils/menuImport";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FeatureIntroduction from "../ui/FeatureIntroduction";
import Screen from "../ui/Screen";

const STEPS = [
	{
		illustration: "clipboard",
		title: "Any CSV or Excel file",
		subtitle: "Each row needs a name and a price. A Square export works as it is.",
	},
	{
		illustration: "magnifying-glass-tilted-left",
		title: "Check it first",
		subtitle: "Your menu doesn't change until you confirm.",
	},
	{
		illustration: "sparkles",
		title: "Import again any time",
		subtitle: "Dishes you already have are updated, never doubled.",
	},
];

/** @param {{menuFile: ReturnType<import("../../hooks/useMenuImport").useMenuFile>}} props */
export default function ImportIntroduction({ menuFile }) {
	return (
		<Screen
			title="Import a menu"
			footer={
				<Button
					icon="document-text-outline"
					label="Choose a file"
					requiresConnection
					isLoading={menuFile.isReading}
					onPress={menuFile.pickFile}
				/>
			}
		>
			<FeatureIntroduction
				title="Skip the typing"
				message="Bring in your whole menu from a spreadsheet."
				illustration="bento-box"
				steps={STEPS}
			>
				{menuFile.error && <Banner tone="danger" message={getImportErrorMessage(menuFile.error)} />}
			</FeatureIntroduction>
		</Screen>
	);
}
