/**
 * Does nothing, so that the preview doesn't prevent a computer from locking.
 * @type {import("../../src/services/adapters/keepAwakeService").KeepAwakeService}
 */
export const keepAwakeService = {
	activateKeepAwake: async () => {},
	deactivateKeepAwake: async () => {},
};
