import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EqualColumns } from "@/components/ui/equal-columns";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PROFILE_AVATAR_SIZE, ProfileHeading } from "@/components/ui/profile-heading";
import { StatTile } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import { useContactActions } from "@/components/use-contact-actions";
import { useMembership } from "@/hooks/use-account";
import { formatRoundedTotal } from "@/lib/format/price";
import type { ClientProfile } from "@/shared/schemas/client";
import { formatContactLine } from "./client-labels";
import { TeamNoteCard } from "./team-note-card";

/** The top of a profile: the client's name, contact actions, visit statistics and note. */
export function ClientSummary({ client }: { client: ClientProfile }): ReactNode {
  const navigation = useNavigation();
  const { business, role } = useMembership();
  const { callPhone, textPhone } = useContactActions();
  const { id, name, phone } = client;
  const phoneButtonProps = { variant: "secondary", size: "compact", isDisabled: !phone } as const;

  return (
    <>
      <ProfileHeading
        avatar={<Avatar name={name} size={PROFILE_AVATAR_SIZE} />}
        name={name}
        detail={formatContactLine(client, business.country)}
      />
      <EqualColumns>
        <Button
          label="Book"
          icon="add"
          size="compact"
          requiresNetwork
          onPress={() => navigation.navigate("NewBooking", { client: { id, name } })}
        />
        <Button label="Call" icon="call" {...phoneButtonProps} onPress={() => phone && callPhone(phone)} />
        <Button label="Text" icon="sms" {...phoneButtonProps} onPress={() => phone && textPhone(phone)} />
      </EqualColumns>
      {client.blocked && (
        <Notice
          tone="danger"
          icon="block"
          title="Blocked from booking online."
          message="Your team can still book them."
        />
      )}
      <EqualColumns>
        <StatTile value={String(client.visitCount)} label={client.visitCount === 1 ? "Visit" : "Visits"} />
        <StatTile value={formatRoundedTotal(client.spentMinor, business.currency)} label="Spent" />
        <StatTile value={String(client.noShowCount)} label={client.noShowCount === 1 ? "No-show" : "No-shows"} />
      </EqualColumns>
      {role === "staff" && (
        <Text variant="caption" color="textSecondary" align="center">
          You see only their bookings with you.
        </Text>
      )}
      {client.note === null ? (
        <ListGroup>
          <ListRow
            icon="edit-note"
            title="Add a note"
            subtitle="Only your team sees this"
            onPress={() => navigation.navigate("ClientForm", { client, isNoteFocused: true })}
          />
        </ListGroup>
      ) : (
        <TeamNoteCard note={client.note} />
      )}
    </>
  );
}
