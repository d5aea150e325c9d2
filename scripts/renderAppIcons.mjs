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
			<path d="M-96 78 Q0 196 96 78" fill="none" stroke="black" stroke-width="44" stroke-linecap="round"/>
		</mask>
		<g transform="scale(${scale}) translate(52 -6) rotate(-14)">
			<path d="M-146 -140 H146 Q190 -140 194 -96 L224 220 Q230 290 160 290 H-160 Q-230 290 -224 220 L-194 -96 Q-190 -140 -146 -140 Z" fill="${paint}" mask="url(#cutout)"/>
			<g fill="none" stroke="${paint}" stroke-linecap="round">
				<path d="M-96 -130 V-196 A96 96 0 0 1 96 -196 V-130" stroke-width="44"/>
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
