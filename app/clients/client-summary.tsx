import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PROFILE_AVATAR_SIZE, ProfileHeading } from "@/components/ui/profile-heading";
import { StatTiles } from "@/components/ui/stat-tiles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMembership } from "@/hooks/use-account";
import { formatRoundedTotal } from "@/lib/format/price";
import type { ClientProfile } from "@/shared/schemas/client";
import { BookingLinkRow } from "./booking-link-row";
import { ClientButtons } from "./client-buttons";
import { formatContactLine } from "./client-labels";
import { PrivateNoteCard } from "./private-note-card";

/** The top of a profile: the client's name, contact actions, visit statistics and note. */
export function ClientSummary({ client }: { client: ClientProfile }): ReactNode {
  const navigation = useNavigation();
  const { business, role } = useMembership();
  const { name, note } = client;

  function editNote(): void {
    navigation.navigate("ClientForm", { client, focusedField: "note" });
  }

  return (
    <>
      <ProfileHeading
        avatar={<Avatar name={name} size={PROFILE_AVATAR_SIZE} />}
        name={name}
        detail={formatContactLine(client, business.country)}
      />
      <ClientButtons client={client} />
      {client.blocked && (
        <Notice
          tone="danger"
          icon="block"
          title="Blocked from booking online."
          message="You can still book them yourself."
        />
      )}
      <StatTiles
        stats={[
          { label: client.visitCount === 1 ? "Visit" : "Visits", value: String(client.visitCount) },
          { label: "Spent", value: formatRoundedTotal(client.spentMinor, business.currency) },
          { label: client.noShowCount === 1 ? "No-show" : "No-shows", value: String(client.noShowCount) },
        ]}
      />
      {role === "staff" && (
        <Text variant="caption" color="textSecondary" align="center">
          You see only their bookings with you.
        </Text>
      )}
      {note === null ? (
        <ListGroup>
          <ListRow icon="edit-note" title="Add a note" subtitle="Clients never see this" onPress={editNote} />
        </ListGroup>
      ) : (
        <Touchable label={`Edit note: ${note}`} onPress={editNote}>
          <PrivateNoteCard note={note} isEditable />
        </Touchable>
      )}
      <BookingLinkRow client={client} />
    </>
  );
}
