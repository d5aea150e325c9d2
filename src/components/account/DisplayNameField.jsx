import { DISPLAY_NAME_RULES, MAX_DISPLAY_NAME_LENGTH } from "../../constants/fieldRules";
import FormTextField from "../ui/FormTextField";

/** The form field displayName. Props go to FormTextField. */
export default function DisplayNameField(fieldProps) {
	return (
		<FormTextField
			name="displayName"
			rules={DISPLAY_NAME_RULES}
			label="Your name"
			icon="person-outline"
			maxLength={MAX_DISPLAY_NAME_LENGTH}
			autoComplete="name"
			autoCapitalize="words"
			autoCorrect={false}
			enterKeyHint="done"
			{...fieldProps}
		/>
	);
}
