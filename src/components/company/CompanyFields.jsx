import { buildRequiredTextRules } from "../../constants/fieldRules";
import FormTextField from "../ui/FormTextField";
import TimeZoneField from "./TimeZoneField";

const MAX_NAME_LENGTH = 80;
const NAME_RULES = buildRequiredTextRules("Enter your company's name");

/**
 * Edits the `name` and `timeZone` fields of a company form.
 *
 * @param {{control: import("react-hook-form").Control, isTimeZoneLocked?: boolean}} props
 */
export default function CompanyFields({ control, isTimeZoneLocked = false }) {
	return (
		<>
			<FormTextField
				control={control}
				name="name"
				rules={NAME_RULES}
				label="Company name"
				hint="People see it on their invitation and at checkout."
				autoCapitalize="words"
				autoComplete="organization"
				autoCorrect={false}
				returnKeyType="done"
				maxLength={MAX_NAME_LENGTH}
			/>
			<TimeZoneField control={control} isLocked={isTimeZoneLocked} />
		</>
	);
}
