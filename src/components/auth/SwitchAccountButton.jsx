import { useSignOutMutation } from "../../hooks/useAuth";
import Button from "../ui/Button";

/** Signs out during onboarding, where Account can't be reached. */
export default function SwitchAccountButton() {
	const signOutMutation = useSignOutMutation();

	return (
		<Button
			label="Use another e-mail"
			variant="text"
			size="small"
			isLoading={signOutMutation.isPending}
			onPress={() => signOutMutation.mutate()}
		/>
	);
}
