import { useController } from "react-hook-form";

import ChipMultiSelect from "../ui/ChipMultiSelect";

/**
 * Chips bound to a form field whose value is an array of keys of `tags`.
 *
 * @param {object} props
 * @param {import("react-hook-form").Control} props.control
 * @param {string} props.name
 * @param {string} props.title
 * @param {Record<string, {label: string, icon?: string}>} props.tags
 */
export default function TagsField({ control, name, title, tags }) {
	const { value: selectedTags, onChange } = useController({ control, name }).field;
	const options = Object.entries(tags).map(([id, { label, icon }]) => ({ id, label, icon }));

	return (
		<ChipMultiSelect
			label={title}
			options={options}
			selectedIds={selectedTags}
			onChange={onChange}
		/>
	);
}
