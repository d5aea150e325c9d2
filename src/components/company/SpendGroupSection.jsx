import { getGroupKey } from "../../utils/spendReport";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import SectionHeader from "../ui/SectionHeader";
import SpendGroupRow from "./SpendGroupRow";

/** @import { SpendGroup } from "../../services/api/schema" */

const TOP_GROUP_COUNT = 5;

/**
 * @param {object} props
 * @param {string} props.title
 * @param {SpendGroup[]} props.groups In descending order of spend.
 * @param {(group: SpendGroup) => import("react").ReactNode} props.renderLeading
 * @param {() => void} [props.onSeeAll] If set, only the top groups are shown.
 */
export default function SpendGroupSection({ title, groups, renderLeading, onSeeAll }) {
	const visibleGroups = onSeeAll ? groups.slice(0, TOP_GROUP_COUNT) : groups;
	const buttonLabel = `See all ${groups.length.toLocaleString("en-US")}`;
	const seeAllButton = (
		<Button
			variant="text"
			size="small"
			label={buttonLabel}
			aria-label={`${title}: ${buttonLabel}`}
			onPress={onSeeAll}
		/>
	);

	return (
		<>
			<SectionHeader title={title} action={visibleGroups.length < groups.length && seeAllButton} />
			<ListCard>
				{visibleGroups.map((group) => (
					<SpendGroupRow key={getGroupKey(group)} group={group} leading={renderLeading(group)} />
				))}
			</ListCard>
		</>
	);
}
