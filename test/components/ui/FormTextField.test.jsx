import { render, screen, userEvent } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import FormTextField from "../../../src/components/ui/FormTextField";

function CodeForm(fieldProps) {
	const { control } = useForm({ mode: "onBlur", defaultValues: { code: "" } });
	return <FormTextField control={control} name="code" label="Code" {...fieldProps} />;
}

test("FormTextField shows the message of a failed rule", async () => {
	render(<CodeForm rules={{ minLength: { value: 6, message: "Enter six characters." } }} />);

	await userEvent.type(screen.getByLabelText("Code"), "ab");

	expect(await screen.findByRole("alert")).toHaveTextContent("Enter six characters.");
});

test("FormTextField applies formatText to typed text", async () => {
	render(<CodeForm formatText={(text) => text.toUpperCase()} />);

	await userEvent.type(screen.getByLabelText("Code"), "ab");

	expect(screen.getByLabelText("Code")).toHaveDisplayValue("AB");
});
