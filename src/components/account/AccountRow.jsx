import ListRow from "../ui/ListRow";
import Thumbnail from "../ui/Thumbnail";

/**
 * An illustrated row of Account. Other props go to ListRow.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.illustration
 */
export default function AccountRow({ title, illustration, ...rowProps }) {
	return (
		<ListRow
			leading={<Thumbnail name={title} illustration={illustration} size={44} />}
			title={title}
			{...rowProps}
		/>
	);
}
