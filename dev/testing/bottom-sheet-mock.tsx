import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";

export { ScrollView as BottomSheetScrollView } from "react-native";
export { PortalProvider as BottomSheetModalProvider };

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss: () => void;
  children: ReactNode;
}

/** The real sheet closes only after native layout, which Jest lacks, and the library's own mock is always open. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented && <Portal>{children}</Portal>;
}
