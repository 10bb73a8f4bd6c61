import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { RADII } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useAppSelector } from "@/hooks/use-store";
import { defineStyles } from "@/hooks/use-theme";
import { useListUnreadCountsQuery } from "@/lib/api/inbox";
import { selectMembership } from "@/lib/store/account-slice";
import { WorkspaceList } from "./workspace-list";

/** A header button that opens the workspace list. It renders nothing for a user who only books appointments. */
export function WorkspaceSwitcherButton(): ReactNode {
  const styles = useStyles();
  const isClientOnly = useAccount().memberships.length === 0;
  const currentBusinessId = useAppSelector(selectMembership)?.businessId;
  const { data: unreadCounts } = useListUnreadCountsQuery(undefined, { skip: isClientOnly });
  const [isOpen, setIsOpen] = useState(false);
  if (isClientOnly) return null;

  const hasUnreadElsewhere = unreadCounts?.items.some(
    ({ businessId, unreadCount }) => businessId !== currentBusinessId && unreadCount > 0,
  );
  return (
    <>
      <View>
        <IconButton
          icon="swap-horiz"
          label={hasUnreadElsewhere ? "Switch view, unread updates" : "Switch view"}
          onPress={() => setIsOpen(true)}
        />
        {hasUnreadElsewhere && <View style={styles.unreadDot} />}
      </View>
      <Sheet title="Switch view" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WorkspaceList onNavigate={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  unreadDot: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.background,
    backgroundColor: colors.danger,
    pointerEvents: "none",
  },
}));
