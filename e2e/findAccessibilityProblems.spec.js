import { expect, test } from "@playwright/test";

import { findAccessibilityProblems } from "./support/findAccessibilityProblems";

const HTML_BY_RULE = {
	"aria-command-name": '<div role="button" style="width: 44px; height: 44px"></div>',
	"color-contrast": '<p style="color: #999; background: #fff">Sold out today</p>',
	"target-size": '<div role="button" style="width: 44px; height: 43px">Pay</div>',
};

for (const [rule, html] of Object.entries(HTML_BY_RULE)) {
	test(`findAccessibilityProblems reports a violation of ${rule}`, async ({ page }) => {
		await page.setContent(html);

		expect(await findAccessibilityProblems(page)).toEqual([expect.stringContaining(rule)]);
	});
}
