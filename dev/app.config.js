const { name, scheme, orientation, userInterfaceStyle } = require("../app.config");

module.exports = {
	name,
	slug: "swingby-dev",
	scheme,
	orientation,
	userInterfaceStyle,
	platforms: ["ios", "android", "web"],
	extra: { supportUrl: "mailto:help@example.com", privacyPolicyUrl: "https://example.com/privacy" },
};
