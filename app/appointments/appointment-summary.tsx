import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { BUSINESS_CATEGORIES } from "@/constants/business-categories";
import type { IconName } from "@/constants/icon-name";
import { useNowMs } from "@/hooks/use-now";
import { formatDate } from "@/lib/format/date";
import { getTimeZoneLabel } from "@/lib/format/time";
import { getShortName } from "@/shared/format/name";
import type { Appointment } from "@/shared/schemas/booking";
import { formatCountdown, getStartDate } from "./appointment-text";
import { DATE_TILE_WIDTH, DateTile } from "./date-tile";
import { DirectionsRow } from "./directions-row";
import { formatClientPrice } from "./format-client-price";
import { useAppointmentTimeLabel } from "./use-appointment-time-label";

/** The characters of service name and price that share a line at the default text size. */
const MAX_SERVICE_LINE_LENGTH = 24;

/** The part of an appointment that is known before it is booked. */
interface AppointmentPreview extends Pick<
  Appointment,
  "business" | "serviceName" | "startAt" | "endAt" | "priceMinor" | "currency"
> {
  /** Undefined while the server has yet to assign whoever is available. */
  staffName: string | undefined;
}

interface AppointmentSummaryProps {
  appointment: AppointmentPreview;
  /** Set to false to show the full date instead of a countdown. */
  isUpcoming?: boolean;
  /** Makes the address open the phone's maps app. */
  hasDirections?: boolean;
}

/** Centres an icon under the date tile, so that the text of all rows starts at one edge. */
function RowIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View style={styles.rowIcon}>
      <Icon name={name} />
    </View>
  );
}

export function AppointmentSummary({
  appointment,
  isUpcoming = true,
  hasDirections,
}: AppointmentSummaryProps): ReactNode {
  const { business, serviceName, staffName, startAt } = appointment;
  const { timeZone, address } = business;
  const nowMs = useNowMs();
  const date = getStartDate(appointment);
  const { fontScale } = useWindowDimensions();
  const timeLabel = useAppointmentTimeLabel(appointment);
  const price = formatClientPrice(appointment);
  const priceLabel = price && <Text variant="bodyStrong">{price}</Text>;
  const isPriceTrailing = (serviceName.length + (price?.length ?? 0)) * fontScale <= MAX_SERVICE_LINE_LENGTH;
  const dateLabel = isUpcoming ? formatCountdown(appointment, nowMs) : formatDate(date, "monthDayYear");

  return (
    <ListGroup>
      <ListRow
        leading={<DateTile date={date} variant={isUpcoming ? "upcoming" : "past"} />}
        title={timeLabel}
        subtitle={[dateLabel, getTimeZoneLabel(startAt, timeZone)].filter(Boolean).join(" · ")}
      />
      <ListRow
        leading={<RowIcon name={BUSINESS_CATEGORIES[business.category].icon} />}
        title={serviceName}
        subtitle={`with ${staffName ? getShortName(staffName) : "anyone available"}`}
        trailing={isPriceTrailing && priceLabel}
      >
        {!isPriceTrailing && priceLabel}
      </ListRow>
      {hasDirections && address ? (
        <DirectionsRow leading={<RowIcon name="place" />} title={business.name} subtitle={address} address={address} />
      ) : (
        <ListRow leading={<RowIcon name="place" />} title={business.name} subtitle={address} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ rowIcon: { width: DATE_TILE_WIDTH, alignItems: "center" } });
