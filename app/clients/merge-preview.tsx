import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { useMergeClientsMutation } from "@/lib/api/clients";
import { canMergeClients, mergeClientDetails } from "@/shared/clients/merge-client-details";
import { formatCount } from "@/shared/format/count";
import type { ClientProfile } from "@/shared/schemas/client";
import { formatContactLine } from "./client-labels";
import { PrivateNoteCard } from "./private-note-card";

interface MergePreviewProps {
  client: ClientProfile;
  duplicate: ClientProfile;
  onMerged: () => void;
}

function formatCombinedCounts(client: ClientProfile, duplicate: ClientProfile): string {
  const upcomingCount = client.upcomingBookingCount + duplicate.upcomingBookingCount;
  const noShowCount = client.noShowCount + duplicate.noShowCount;
  const labels = [
    formatCount(client.visitCount + duplicate.visitCount, "visit"),
    upcomingCount > 0 && `${upcomingCount} upcoming`,
    noShowCount > 0 && formatCount(noShowCount, "no-show"),
  ];
  return labels.filter(Boolean).join(" · ");
}

/** Shows the client that a merge would produce, and merges on confirmation. */
export function MergePreview({ client, duplicate, onMerged }: MergePreviewProps): ReactNode {
  const { country } = useMembership().business;
  const [name, setName] = useState(client.name);
  const [mergeClients, { isLoading }] = useMergeClientsMutation();
  const merged = mergeClientDetails(client, duplicate, name);

  async function submitMerge(): Promise<void> {
    const { error } = await mergeClients({ clientId: client.id, duplicateId: duplicate.id, name });
    if (error) return showErrorToast(error);
    onMerged();
    showToast({ message: `Merged into ${name}.` });
  }

  if (!canMergeClients(client, duplicate)) {
    return (
      <Notice
        tone="warning"
        title="These two can’t be merged."
        message="Each has their own Dayleaf account, so one would see the other’s appointments."
      />
    );
  }
  return (
    <>
      {client.name !== duplicate.name && (
        <Field label="Name to keep">
          <ChipGroup>
            {[client.name, duplicate.name].map((option) => (
              <Chip key={option} label={option} isSelected={option === name} onPress={() => setName(option)} />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ListGroup>
        <ListRow title={name} subtitle={formatContactLine(merged, country)} leading={<Avatar name={name} />} />
        <ListRow icon="event" title="All bookings are kept" subtitle={formatCombinedCounts(client, duplicate)} />
        {merged.blocked && <ListRow icon="block" tone="danger" title="Stays blocked from booking online" />}
      </ListGroup>
      {merged.note !== null && <PrivateNoteCard note={merged.note} />}
      <Button label="Merge clients" icon="call-merge" requiresNetwork isPending={isLoading} onPress={submitMerge} />
      <Text variant="secondary" color="textSecondary" align="center">
        This can’t be undone.
      </Text>
    </>
  );
}
