import { showToast } from "../stores/useToastStore";
import { getErrorMessage } from "../utils/getErrorMessage";

/** Shows a toast with `title` and the user's text for `error`. */
export function showErrorToast(title, error) {
	showToast({ tone: "danger", title, message: getErrorMessage(error) });
}
