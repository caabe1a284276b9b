import { createContext, use, type ReactElement, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

const IsInsideModalContext = createContext(false);

interface SheetModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Presents a Sheet's content above the whole app. */
export function SheetModal({ title, onClose, children }: SheetModalProps): ReactElement {
  const isInsideModal = use(IsInsideModalContext);
  // When two nested Modals unmount together, iOS dismisses only the inner one, and the outer one blocks every touch.
  if (Platform.OS === "ios" && isInsideModal) return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <IsInsideModalContext value={true}>{children}</IsInsideModalContext>
    </Modal>
  );
}
