import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { PasskeysMenuRow } from "@/app/passkeys/passkeys-menu-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SignOutSheet } from "./sign-out-sheet";

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <PasskeysMenuRow />
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle="On this phone or everywhere"
          onPress={() => setIsSignOutSheetOpen(true)}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Delete account"
          subtitle="Erase your details for good"
          accessibilityLabel="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
      <SignOutSheet isOpen={isSignOutSheetOpen} onClose={() => setIsSignOutSheetOpen(false)} />
    </>
  );
}
