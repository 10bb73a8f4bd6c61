import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useUnreadBadge } from "@/app/inbox/use-unread-badge";
import { getInviterName } from "@/app/invites/get-inviter-name";
import { Badge } from "@/components/ui/badge";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import { useAccount } from "@/hooks/use-account";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectMembership } from "@/lib/store/account-slice";
import { setWorkspace, type Workspace } from "@/lib/store/session-slice";
import type { StaffRole } from "@/shared/schemas/staff";
import type { Membership } from "@/shared/schemas/user";

const ROLE_LABELS: Record<StaffRole, string> = { owner: "Owner", staff: "Team member" };

interface BusinessRowProps {
  membership: Membership;
  isCurrent: boolean;
  onPress: () => void;
}

function BusinessRow({ membership: { business, role }, isCurrent, onPress }: BusinessRowProps): ReactNode {
  const unreadBadge = useUnreadBadge(business.id);
  const unreadLabel = unreadBadge && `${unreadBadge} new`;
  return (
    <ChoiceRow
      role="radio"
      icon={BUSINESS_CATEGORIES[business.category].icon}
      title={business.name}
      subtitle={ROLE_LABELS[role]}
      accessibilityLabel={[business.name, ROLE_LABELS[role], unreadLabel].filter(Boolean).join(", ")}
      trailing={unreadLabel && <Badge label={unreadLabel} tone="danger" />}
      isChecked={isCurrent}
      onPress={onPress}
    />
  );
}

/** The user's businesses, own appointments and invites. `onNavigate` is called before a row opens its screen. */
export function WorkspaceList({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { memberships, invitations } = useAccount();
  const currentBusinessId = useAppSelector(selectMembership)?.businessId;

  function openWorkspace(workspace: Workspace): void {
    onNavigate?.();
    dispatch(setWorkspace(workspace));
    navigation.navigate("Tabs", { screen: "HomeTab" }, { pop: true });
  }

  function openScreen(name: "Invites" | "BusinessSetup"): void {
    onNavigate?.();
    navigation.navigate(name);
  }

  return (
    <ListGroup>
      {memberships.map((membership) => (
        <BusinessRow
          key={membership.businessId}
          membership={membership}
          isCurrent={membership.businessId === currentBusinessId}
          onPress={() => openWorkspace({ type: "business", businessId: membership.businessId })}
        />
      ))}
      {memberships.length > 0 && (
        <ChoiceRow
          role="radio"
          icon="event"
          title="My appointments"
          subtitle="Places you book as a client"
          isChecked={currentBusinessId === undefined}
          onPress={() => openWorkspace({ type: "client" })}
        />
      )}
      {invitations.map((invite) => (
        <ListRow
          key={invite.staffId}
          icon="mark-email-unread"
          tone="warning"
          title={invite.businessName}
          subtitle={`${getInviterName(invite)} invited you to join`}
          onPress={() => openScreen("Invites")}
        />
      ))}
      <ListRow
        icon="add-business"
        title="Set up a business"
        subtitle={memberships.length > 0 ? undefined : "Take bookings and plan your team"}
        onPress={() => openScreen("BusinessSetup")}
      />
    </ListGroup>
  );
}
