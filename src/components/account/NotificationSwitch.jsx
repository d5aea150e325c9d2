import { useAccountQuery, useUpdateAccountMutation } from "../../hooks/useAccount";
import { useIsOffline } from "../../hooks/useIsOffline";
import { showErrorToast } from "../../services/showErrorToast";
import SwitchRow from "../ui/SwitchRow";

/** @param {{category: {key: string, icon: string, title: string, description: string}}} props */
export default function NotificationSwitch({ category: { key, icon, title, description } }) {
	const { data: account } = useAccountQuery();
	const accountMutation = useUpdateAccountMutation();
	const isOffline = useIsOffline();
	const { notificationSettings } = accountMutation.isPending ? accountMutation.variables : account;

	// Unlike mutate's onError, mutateAsync reports a failure after the user has left the screen.
	async function saveSetting(isEnabled) {
		try {
			await accountMutation.mutateAsync({ notificationSettings: { [key]: isEnabled } });
		} catch (error) {
			showErrorToast("Couldn't save that setting", error);
		}
	}

	return (
		<SwitchRow
			icon={icon}
			title={title}
			subtitle={description}
			value={notificationSettings[key]}
			disabled={isOffline}
			onChange={saveSetting}
		/>
	);
}
