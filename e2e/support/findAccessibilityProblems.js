import AxeBuilder from "@axe-core/playwright";

const MIN_TARGET_SIZE = 44;

// The rules that hold for a phone as well as for its preview.
const AXE_RULES = [
	"aria-command-name",
	"aria-input-field-name",
	"aria-progressbar-name",
	"aria-toggle-field-name",
	"button-name",
	"color-contrast",
	"label",
	"role-img-alt",
];

const CONTROL_SELECTOR = ["button", "checkbox", "link", "radio", "switch", "tab"]
	.map((role) => `[role="${role}"]`)
	.concat("input", "textarea")
	.join(",");

/** Describes each unlabeled control, undersized control and low-contrast text on the page. */
export async function findAccessibilityProblems(page) {
	return [...(await findAxeViolations(page)), ...(await findUndersizedControls(page))];
}

async function findAxeViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.withRules(AXE_RULES)
		// The default mode opens a second page to support cross-origin frames.
		.setLegacyMode()
		.analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map((node) => `${id}: ${node.html}: ${node.any[0]?.message}`),
	);
}

async function findUndersizedControls(page) {
	const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
		elements
			.filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
			.map((element) => ({
				name: element.ariaLabel ?? element.textContent,
				width: element.offsetWidth,
				height: element.offsetHeight,
			})),
	);
	return controls
		.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
		.map(({ name, width, height }) => `target-size: "${name}" is ${width}x${height}`);
}
