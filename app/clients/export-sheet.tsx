import { useState, type ReactNode } from "react";
import { ActionRow } from "@/components/action-row";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import type { IconName } from "@/constants/icon-name";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useToday } from "@/hooks/use-now";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { useDownloadExportMutation } from "@/lib/api/exports";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import type { DateRange } from "@/shared/scheduling/local-date";
import type { Business } from "@/shared/schemas/business";
import type { ExportResource } from "@/shared/schemas/export";

interface ExportOption {
  resource: ExportResource;
  dateRange?: DateRange;
  icon: IconName;
  title: string;
  subtitle: string;
}

interface ExportPeriod {
  label: string;
  dateRange: DateRange;
}

const COMPLETE_EXPORTS: ExportOption[] = [
  { resource: "bookings", icon: "event-note", title: "All bookings", subtitle: "Times, services and prices" },
  { resource: "clients", icon: "group", title: "Client list", subtitle: "Contact details, visits and notes" },
];

const SHARE_FAILURE_MESSAGE = "The file couldn’t be shared. Check that your phone has free space and try again.";

interface ExportSheetProps {
  business: Business;
  /** Adds an export of the bookings in this period. */
  period?: ExportPeriod;
  isOpen: boolean;
  onClose: () => void;
}

function listExportOptions(period: ExportPeriod | undefined): ExportOption[] {
  if (!period) return COMPLETE_EXPORTS;
  const { label, dateRange } = period;
  return [
    { resource: "bookings", dateRange, icon: "date-range", title: label, subtitle: "The bookings on these dates" },
    ...COMPLETE_EXPORTS,
  ];
}

export function ExportSheet({ business, period, isOpen, onClose }: ExportSheetProps): ReactNode {
  const today = useToday(business.timeZone);
  const { share } = useDeviceAdapters();
  const [downloadExport] = useDownloadExportMutation();
  const [pendingTitle, setPendingTitle] = useState<string>();

  async function shareExport({ resource, dateRange, title }: ExportOption): Promise<void> {
    setPendingTitle(title);
    const dateLabel = dateRange ? `${dateRange.firstDate}-to-${dateRange.lastDate}` : today;
    const decimalSeparator = DEVICE_LOCALE.decimalSeparator === "," ? "," : ".";
    const download = downloadExport({ businessId: business.id, resource, decimalSeparator, ...dateRange });
    try {
      await share.shareCsvFile(`dayleaf-${resource}-${dateLabel}.csv`, await download.unwrap());
      onClose();
    } catch (error) {
      showToast({ message: isApiError(error) ? getErrorMessage(error) : SHARE_FAILURE_MESSAGE, isError: true });
    } finally {
      // Removes the file's content from the store.
      download.reset();
      setPendingTitle(undefined);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Export to a spreadsheet">
      <Text color="textSecondary">A CSV file for Excel, Numbers or Sheets.</Text>
      <ListGroup>
        {listExportOptions(period).map((option) => (
          <ActionRow
            key={option.title}
            icon={option.icon}
            title={option.title}
            subtitle={option.subtitle}
            trailing={<Icon name="ios-share" size={20} />}
            isPending={pendingTitle === option.title}
            isDisabled={pendingTitle !== undefined}
            onPress={() => shareExport(option)}
          />
        ))}
      </ListGroup>
      <Notice icon="lock" message="These files hold your clients’ personal details. Share them with care." />
    </Sheet>
  );
}
