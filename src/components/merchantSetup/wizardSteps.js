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
		message: "About ten minutes, saved as you go.",
	},
	{
		Component: FormStep,
		section: address,
		illustration: "round-pushpin",
		title: "Where can we find you?",
		message: "We lead nearby customers to your door.",
	},
	{
		Component: FormStep,
		section: hours,
		illustration: "alarm-clock",
		title: "When are you open?",
		message: "Tap a day to change its hours.",
	},
	{
		Component: FormStep,
		section: ordering,
		draftFieldNames: [identity, address, hours, ordering].flatMap(({ fieldNames }) => fieldNames),
		illustration: "shopping-bags",
		title: "How do orders work?",
		message: "Set your tax and how long food takes.",
	},
	{
		Component: FormStep,
		section: rewards,
		illustration: "wrapped-gift",
		title: "Reward your regulars",
		message: "Optional, and easy to change later.",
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
		message: "You can change all of it later in Settings.",
	},
];

/** Where a draft resumes on a device that has no stored progress for it. */
export const DRAFT_RESUME_STEP_INDEX = WIZARD_STEPS.findIndex((step) => step.draftFieldNames) + 1;
