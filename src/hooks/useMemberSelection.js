import { useState } from "react";

import { useListAllMembersMutation } from "./useCompanyMembers";

/** `selectedMembers` is null while everyone is selected, which needs no page of members loaded. */
export function useMemberSelection(companyId) {
	const [selectedMembers, setSelectedMembers] = useState([]);
	const listAllMutation = useListAllMembersMutation(companyId);
	const isEveryoneSelected = selectedMembers === null;
	const selectedIds = new Set(selectedMembers?.map(({ userId }) => userId));
	const isSelected = (member) => isEveryoneSelected || selectedIds.has(member.userId);

	function toggleMember(member) {
		const selectOthers = (members) =>
			setSelectedMembers(members.filter(({ userId }) => userId !== member.userId));

		if (isEveryoneSelected) {
			listAllMutation.mutate(undefined, { onSuccess: selectOthers });
		} else if (isSelected(member)) {
			selectOthers(selectedMembers);
		} else {
			setSelectedMembers([...selectedMembers, member]);
		}
	}

	function toggleEveryone() {
		listAllMutation.reset();
		setSelectedMembers(isEveryoneSelected ? [] : null);
	}

	return {
		selectedMembers,
		isEveryoneSelected,
		isSelected,
		toggleMember,
		toggleEveryone,
		isPending: listAllMutation.isPending,
		error: listAllMutation.error,
	};
}
