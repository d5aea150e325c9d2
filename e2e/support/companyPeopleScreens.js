import { buildCsvFile, chooseFile } from "./chooseFile";

export const PEOPLE_PATH = "/company?tab=people";

/** Presses "Choose a file" and picks a CSV file that consists of `lines`. */
export function chooseRoster(page, lines) {
	return chooseFile(page, "Choose a file", buildCsvFile("staff.csv", lines));
}
