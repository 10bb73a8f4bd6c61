import { useState, type ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch";
import { SPACING } from "@/constants/theme";
import { formatDurationAndPrice } from "@/lib/format/service";
import type { LocalDate } from "@/shared/scheduling/local-date";
import type { Service } from "@/shared/schemas/service";
import { BookingDetailsFields } from "../form/booking-details-fields";
import { getChosenClientName } from "../form/booking-form-schema";
import { NotifyClientField } from "../form/notify-client-field";
import type { NewBookingValues } from "./new-booking-schema";
import { RecurrenceFields } from "./recurrence-fields";
import { SeriesPreview } from "./series-preview";
import type { SeriesPlan } from "./use-series-plan";

interface BookingOptionsProps {
  service: Service;
  startDate: LocalDate;
  seriesPlan: SeriesPlan | null;
}

export function BookingOptions({ service, startDate, seriesPlan }: BookingOptionsProps): ReactNode {
  const { control } = useFormContext<NewBookingValues>();
  const clientName = getChosenClientName(useWatch({ control, name: "client" }));
  const { value: isRepeating, onChange: setIsRepeating } = useController({
    control,
    name: "recurrence.isEnabled",
  }).field;
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);

  return (
    <ListGroup>
      {areDetailsOpen ? (
        <View key={service.id} style={styles.fields}>
          <BookingDetailsFields initialDurationMin={service.durationMin} currency={service.currency} />
        </View>
      ) : (
        <ListRow
          icon="tune"
          title="Duration, price and note"
          subtitle={formatDurationAndPrice(service)}
          onPress={() => setAreDetailsOpen(true)}
        />
      )}
      {clientName !== null && <NotifyClientField clientName={clientName} />}
      <SwitchRow
        icon="repeat"
        title="Repeat"
        subtitle="Book several visits at once"
        isOn={isRepeating}
        onChange={setIsRepeating}
      />
      {isRepeating && (
        <View style={styles.fields}>
          <RecurrenceFields startDate={startDate} />
        </View>
      )}
      {seriesPlan && (
        <View style={styles.fields}>
          <SeriesPreview plan={seriesPlan} />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.gap, paddingVertical: SPACING.card } });
