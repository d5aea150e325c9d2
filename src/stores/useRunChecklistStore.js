import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { toggleValue } from "../utils/toggleValue";

const MAX_STORED_KEY_COUNT = 200;

/** The run orders that the runner has checked off, persisted so that a restart keeps them. */
export const useRunChecklistStore = create(
	persist(
		(set) => ({
			/** @type {string[]} Each has the form "runId:userId". */
			checkedKeys: [],

			toggleKey: (key) =>
				set(({ checkedKeys }) => ({
					checkedKeys: toggleValue(checkedKeys, key).slice(-MAX_STORED_KEY_COUNT),
				})),
		}),
		{ name: "swingby.runChecklist", storage: createJSONStorage(() => AsyncStorage) },
	),
);
