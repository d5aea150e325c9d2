import { useRef, useState } from "react";

/**
 * Tracks which of several named modals is open. iOS presents one at a time, so `replaceModal`
 * closes the open sheet and the next modal opens from that sheet's `onHidden={openPendingModal}`.
 */
export function useModalSequence() {
	const [activeModal, setActiveModal] = useState(null);
	const pendingModalRef = useRef(null);

	return {
		activeModal,
		openModal: setActiveModal,
		closeModal: () => setActiveModal(null),
		replaceModal(name) {
			pendingModalRef.current = name;
			setActiveModal(null);
		},
		openPendingModal() {
			if (pendingModalRef.current) {
				setActiveModal(pendingModalRef.current);
				pendingModalRef.current = null;
			}
		},
	};
}
