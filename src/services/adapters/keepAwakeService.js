import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/**
 * @typedef {object} KeepAwakeService Neither method rejects.
 * @property {() => Promise<void>} activateKeepAwake Prevents the screen from locking.
 * @property {() => Promise<void>} deactivateKeepAwake
 */

/** @type {KeepAwakeService} */
export const keepAwakeService = {
	// Android ignores an activation while it still counts the one of a destroyed activity.
	activateKeepAwake: () =>
		Promise.all([deactivateKeepAwake(), activateKeepAwakeAsync()]).catch(logFailure),
	deactivateKeepAwake: () => deactivateKeepAwake().catch(logFailure),
};

// On Android, both calls reject once the activity is destroyed.
function logFailure(error) {
	console.warn(`keep-awake change failed: ${error.message}`);
}
