import { FORM_SECTIONS } from "./formSections";
import FormStep from "./FormStep";
import MenuStep from "./MenuStep";
import PhotoStep from "./PhotoStep";
import PreviewStep from "./PreviewStep";

const { identity, address, hours, ordering, rewards } = FORM_SECTIONS;

/** The step that has `draftFieldNames` creates the server's draft from those fields. */
export const WIZARD_STEPS = [
	{
		Component: FormStep,
		section: identity,
		illustration: "convenience-store",
		title: "Tell us about your place",
		message: "It takes about ten minutes. Leave at any time and pick up where you stopped.",
	},
	{
		Component: FormStep,
		section: address,
		illustration: "round-pushpin",
		title: "Where do people collect?",
		message: "We show you to customers nearby and lead them to your door.",
	},
	{
		Component: FormStep,
		section: hours,
		illustration: "alarm-clock",
		title: "When are you open?",
		message: "Tap a day to set its hours and copy them to others.",
	},
	{
		Component: FormStep,
		section: ordering,
		draftFieldNames: [identity, address, hours, ordering].flatMap(({ fieldNames }) => fieldNames),
		illustration: "shopping-bags",
		title: "How do orders work?",
		message: "So that totals are right and nobody waits around.",
	},
	{
		Component: FormStep,
		section: rewards,
		illustration: "wrapped-gift",
		title: "Reward your regulars",
		message: "Both are optional, and you can change them later.",
	},
	{
		Component: PhotoStep,
		illustration: "sparkles",
		title: "Make them hungry",
		message: "Add a photo of your best dish, or keep the cover we made for you.",
	},
	{ Component: MenuStep, title: "Add your menu" },
	{
		Component: PreviewStep,
		illustration: "bellhop-bell",
		title: "Ready for customers?",
		message: "Here's how they'll see you. You can change all of it later in Settings.",
	},
];

/** Where a draft resumes on a device that has no stored progress for it. */
export const DRAFT_RESUME_STEP_INDEX = WIZARD_STEPS.findIndex((step) => step.draftFieldNames) + 1;
