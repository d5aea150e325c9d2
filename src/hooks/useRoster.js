import { useCallback, useState } from "react";

import { listDefaultEmails } from "../utils/rosters";
import { usePickRosterMutation } from "./useCompanyInvitations";

/** Holds a roster's preview and selection. A cancelled or failed pick keeps the previous ones. */
export function useRoster(companyId) {
	const pickMutation = usePickRosterMutation(companyId);
	const [preview, setPreview] = useState(null);
	const [selectedEmails, setSelectedEmails] = useState(() => new Set());

	function applyPreview(newPreview) {
		if (newPreview) {
			setPreview(newPreview);
			setSelectedEmails(new Set(listDefaultEmails(newPreview.people)));
		}
	}

	const toggleEmail = useCallback((email) => {
		setSelectedEmails((previousEmails) => {
			const emails = new Set(previousEmails);
			if (emails.has(email)) {
				emails.delete(email);
			} else {
				emails.add(email);
			}
			return emails;
		});
	}, []);

	return {
		preview,
		selectedEmails,
		isReading: pickMutation.isPending,
		error: pickMutation.error,
		pickFile: () => pickMutation.mutate(undefined, { onSuccess: applyPreview }),
		toggleEmail,
		clearSelection: () => setSelectedEmails(new Set()),
		resetSelection: () => applyPreview(preview),
	};
}
