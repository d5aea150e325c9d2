/** Renders the app's icons to assets/. Run it with `node scripts/renderAppIcons.mjs`. */
import { Buffer } from "node:buffer";
import path from "node:path";

import sharp from "sharp";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../assets");
const BACKGROUND_COLOR = "#0C0F17";
const AMBER_PAINT = "url(#amber)";

const ICONS = [
	// The App Store rejects an icon that has an alpha channel.
	{ fileName: "icon.png", size: 1024, scale: 1, paint: AMBER_PAINT, isOpaque: true },
	// Android launchers may mask everything outside the central 61% of the foreground.
	{ fileName: "adaptive-icon.png", size: 1024, scale: 0.68, paint: AMBER_PAINT },
	{ fileName: "splash-icon.png", size: 1024, scale: 1.1, paint: AMBER_PAINT },
	// Android draws only the alpha channel of a notification icon.
	{ fileName: "notification-icon.png", size: 96, scale: 1.3, paint: "#FFFFFF" },
];

function buildLogoSvg({ size, scale, paint }) {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
		<linearGradient id="amber" gradientUnits="userSpaceOnUse" x1="-260" y1="-300" x2="240" y2="300">
			<stop stop-color="#FCD34D"/>
			<stop offset="1" stop-color="#F59E0B"/>
		</linearGradient>
		<mask id="cutout">
			<rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
			<path d="M-92 -84 V-52 A92 92 0 0 0 92 -52 V-84" fill="none" stroke="black" stroke-width="34" stroke-linecap="round"/>
		</mask>
		<g transform="scale(${scale}) translate(52 -6) rotate(-14)">
			<path d="M-168 -180 H168 Q186 -180 188 -162 L228 250 Q232 300 182 300 H-182 Q-232 300 -228 250 L-188 -162 Q-186 -180 -168 -180 Z" fill="${paint}" mask="url(#cutout)"/>
			<g fill="none" stroke="${paint}" stroke-linecap="round">
				<path d="M-92 -170 V-212 A92 92 0 0 1 92 -212 V-170" stroke-width="34"/>
				<path d="M-338 -62 Q-306 -42 -272 -30 M-396 22 Q-342 58 -284 76 M-372 154 Q-334 172 -294 182" stroke-width="34"/>
			</g>
		</g>
	</svg>`;
}

async function renderIcon(icon) {
	await sharp(Buffer.from(buildLogoSvg(icon)))
		.flatten(icon.isOpaque ? { background: BACKGROUND_COLOR } : false)
		.png()
		.toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
}

await Promise.all(ICONS.map(renderIcon));
