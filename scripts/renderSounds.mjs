// Synthesizes the alert sounds in assets/sounds. Run: node scripts/renderSounds.mjs
import { Buffer } from "node:buffer";
import { writeFile } from "node:fs/promises";

const OUTPUT_DIRECTORY = new URL("../assets/sounds/", import.meta.url);
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 31_000;
const ATTACK_SECONDS = 0.005;
const DECAY_PER_SECOND = 7;

// The duration of new-order includes the silence between repetitions.
const SOUNDS = [
	{ name: "new-order", frequencies: [1047, 1319, 1568, 2093], intervalSeconds: 0.14, seconds: 2 },
	{ name: "cancellation", frequencies: [988, 698, 494], intervalSeconds: 0.22, seconds: 1.3 },
];

function calculateToneSample(frequency, elapsedSeconds) {
	if (elapsedSeconds < 0) {
		return 0;
	}
	const envelope =
		Math.min(elapsedSeconds / ATTACK_SECONDS, 1) * Math.exp(-DECAY_PER_SECOND * elapsedSeconds);
	const phase = 2 * Math.PI * frequency * elapsedSeconds;
	return envelope * (Math.sin(phase) + Math.sin(2 * phase) / 3);
}

function synthesizeSamples({ frequencies, intervalSeconds, seconds }) {
	const samples = Array.from({ length: seconds * SAMPLE_RATE }, (_, sampleIndex) =>
		frequencies.reduce(
			(sum, frequency, toneIndex) =>
				sum +
				calculateToneSample(frequency, sampleIndex / SAMPLE_RATE - toneIndex * intervalSeconds),
			0,
		),
	);
	const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
	return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Returns a mono, 16-bit PCM WAV file. */
function encodeWav(samples) {
	const wav = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
	wav.write("RIFF", 0);
	wav.writeUInt32LE(wav.length - 8, 4);
	wav.write("WAVEfmt ", 8);
	wav.writeUInt32LE(16, 16); // Format chunk size
	wav.writeUInt16LE(1, 20); // PCM
	wav.writeUInt16LE(1, 22); // Channel count
	wav.writeUInt32LE(SAMPLE_RATE, 24);
	wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
	wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
	wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
	wav.write("data", 36);
	wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);
	samples.forEach((sample, index) =>
		wav.writeInt16LE(sample, HEADER_BYTES + index * BYTES_PER_SAMPLE),
	);
	return wav;
}

for (const sound of SOUNDS) {
	await writeFile(
		new URL(`${sound.name}.wav`, OUTPUT_DIRECTORY),
		encodeWav(synthesizeSamples(sound)),
	);
}
