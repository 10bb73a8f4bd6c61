import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section-title";
import { SkeletonBlock, SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { usePreviewDeletionQuery } from "@/lib/api/account-deletion";
import type { AffectedBusiness, DeletionPreview } from "@/shared/schemas/account-deletion";
import { ClosureSection } from "./closure-section";
import { describeCancellations, describeEmployment } from "./describe-deletion";
import { useAccountDeletion } from "./use-account-deletion";

function EmploymentSection({ employments }: { employments: AffectedBusiness[] }): ReactNode {
  return (
    <>
      <SectionLabel label="Your work" />
      <ListGroup>
        {employments.map((employment) => (
          <ListRow
            key={employment.businessId}
            icon="badge"
            tone="warning"
            title={`You’ll leave ${employment.businessName}`}
            subtitle={describeEmployment(employment)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function AppointmentSection({ appointments }: { appointments: AffectedBusiness[] }): ReactNode {
  return (
    <>
      <SectionLabel label="Your appointments" />
      <ListGroup>
        {appointments.map(({ businessId, businessName, bookingCount }) => (
          <ListRow
            key={businessId}
            icon="event-busy"
            tone="danger"
            title={describeCancellations(bookingCount, "appointment")}
            subtitle={`We’ll let ${businessName} know.`}
          />
        ))}
      </ListGroup>
    </>
  );
}

function DeletionConsequences({ preview }: { preview: DeletionPreview }): ReactNode {
  const { closures, employments, appointments } = preview;
  const { user } = useAccount();
  return (
    <>
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          Before you go
        </Text>
        <Text color="textSecondary">Deleting your account can’t be undone. Here’s what happens.</Text>
      </View>
      {closures.map((closure) => (
        <ClosureSection key={closure.business.id} closure={closure} />
      ))}
      {employments.length > 0 && <EmploymentSection employments={employments} />}
      {appointments.length > 0 && <AppointmentSection appointments={appointments} />}
      <SectionLabel label="Your details" />
      <ListGroup>
        <ListRow
          icon="person-off"
          tone="neutral"
          title="Your details will be erased"
          subtitle="Name, email, phone, photo and notes. Businesses keep past bookings, without your name."
        />
        <ListRow
          icon="logout"
          tone="neutral"
          title="You’ll be signed out everywhere"
          subtitle={`You can sign up again any time with ${user.email}.`}
        />
      </ListGroup>
    </>
  );
}

function ConsequencesSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="45%" height={26} />
      <SkeletonBlock width="90%" height={14} />
      <SkeletonRows rowCount={1} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const query = usePreviewDeletionQuery();
  const preview = query.currentData;
  const { isDeleting, confirmDeletion } = useAccountDeletion();
  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        preview && (
          <Button
            label="Delete my account"
            variant="danger"
            requiresNetwork
            isPending={isDeleting}
            onPress={() => confirmDeletion(preview)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ConsequencesSkeleton />}>
        {(data) => <DeletionConsequences preview={data} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 4 } });
